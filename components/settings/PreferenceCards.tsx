import type { ReactElement } from 'react';

import type { Settings } from '../../lib/settings/settings';
import type { ThemePreference } from '../../lib/theme/colors';
import type { UnitSystem } from '../../lib/units/units';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { Card } from '../ui/Card';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { Caption, Label } from '../ui/Text';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US (psi, ft)' },
  { value: 'si', label: 'SI (kPa, m)' },
] as const;

const UNIT_CAPTIONS: Record<UnitSystem, string> = {
  us: 'Fields start in GPM, inches and feet. Any field can take another unit.',
  si: 'Metric comes first, with the US value beside the main figures.',
};

export function PreferenceCards(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const showToast = useShowToast();
  const { applyUnitSystem } = useDocumentActions();

  const themeOptions: SegmentOption<ThemePreference>[] = [
    { value: 'light', label: 'Light' },
    { value: 'system', label: 'System' },
    { value: 'dark', label: 'Dark', ...(!isPro && { icon: 'lock', hint: 'Needs Pro' }) },
  ];

  async function applyChanges(changes: Partial<Settings>): Promise<boolean> {
    const isSaved = await updateSettings(changes);
    if (!isSaved) showToast('Could not save');
    return isSaved;
  }

  async function selectUnitSystem(unitSystem: UnitSystem): Promise<void> {
    // Selecting the current system again must not reset the units chosen in the calculation.
    const isChanged = unitSystem !== settings.unitSystem;
    if ((await applyChanges({ unitSystem })) && isChanged) applyUnitSystem(unitSystem);
  }

  function selectTheme(theme: ThemePreference): void {
    if (theme === 'dark' && !isPro)
      openUpgrade({
        reason: 'The dark theme is part of Pro.',
        onUnlock: () => applyChanges({ theme }),
      });
    else void applyChanges({ theme });
  }

  return (
    <>
      <Card isCompact>
        <Label>Display units</Label>
        <SegmentedControl
          label="Display units"
          options={UNIT_OPTIONS}
          value={settings.unitSystem}
          onChange={selectUnitSystem}
        />
        <Caption>{UNIT_CAPTIONS[settings.unitSystem]}</Caption>
      </Card>
      <Card isCompact>
        <Label>Theme</Label>
        <SegmentedControl
          label="Theme"
          options={themeOptions}
          value={settings.theme === 'dark' && !isPro ? 'light' : settings.theme}
          onChange={selectTheme}
        />
        {settings.theme === 'system' && !isPro && (
          <Caption>System stays light: the dark theme is part of Pro.</Caption>
        )}
      </Card>
    </>
  );
}
