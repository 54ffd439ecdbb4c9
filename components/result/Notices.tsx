import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInchSize, formatPipeTypeName } from '../../lib/catalog/pipeNames';
import { getOtherMethod } from '../../lib/hydraulics/methodComparison';
import { findAdvisedSize } from '../../lib/hydraulics/sizeOptions';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { METHOD_NAMES } from '../../lib/report/descriptions';
import { buildNotices, type ResultNotice } from '../../lib/report/notices';
import type { BoostedRun } from '../../lib/report/pumpBoost';
import type { Tone } from '../../lib/report/rows';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { formatQuantity } from '../../lib/units/measure';
import type { UnitSystem } from '../../lib/units/units';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Button } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { NoticeCard, type NoticeAction } from '../ui/NoticeCard';
import { Text } from '../ui/Text';
import type { RunActions } from './useRunActions';

interface AdvisedNotice extends ResultNotice {
  action?: NoticeAction;
}

function addSizeAdvice(
  notice: ResultNotice,
  result: CalculationResult,
  actions: RunActions,
  unitSystem: UnitSystem,
): AdvisedNotice {
  const { segmentIndex = 0 } = notice;
  const segment = result.segments[segmentIndex];
  if (!segment) return notice;

  const size = findAdvisedSize(segment, result);
  if (!size) {
    return {
      ...notice,
      body: `${notice.body} No size of ${formatPipeTypeName(segment)} listed here is large enough. Split the flow or change the pipe.`,
    };
  }
  const label = `Use ${formatInchSize(size.nominalSizeIn)} pipe · ${formatQuantity('velocity', size.velocityFps, unitSystem)}`;
  return {
    ...notice,
    action: { label, onPress: () => actions.applySize(segmentIndex, size.nominalSizeIn) },
  };
}

function addAdvice(
  notice: ResultNotice,
  result: CalculationResult,
  actions: RunActions,
  unitSystem: UnitSystem,
): AdvisedNotice {
  switch (notice.id) {
    case 'high-velocity':
      return addSizeAdvice(notice, result, actions, unitSystem);
    case 'erosion':
      // The red banner already advises a size within the erosion limit.
      return result.highVelocity ? notice : addSizeAdvice(notice, result, actions, unitSystem);
    case 'high-static-pressure':
      return {
        ...notice,
        action: { label: 'Size the valve', onPress: () => actions.openEquipment('valve') },
      };
    case 'hw-temperature':
    case 'hw-high-velocity':
    case 'hw-low-reynolds':
    case 'unused-override': {
      const method = getOtherMethod(result.method);
      return {
        ...notice,
        action: {
          label: `Use ${METHOD_NAMES[method]}`,
          onPress: () => actions.applyMethod(method),
        },
      };
    }
    case 'straight-pipe-only':
      if (result.segments.length > 1) return notice;
      return {
        ...notice,
        action: { label: 'Add fittings and rise', onPress: actions.editFittings },
      };
    default:
      return notice;
  }
}

function VelocityBanner({ title, body, action }: AdvisedNotice): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.bannerText}>
        <Icon name="triangle-alert" color="onDangerFill" size={24} />
        <View style={layout.fill}>
          <Text variant="heading" color="onDangerFill">
            {title}
          </Text>
          <Text variant="detail" color="onDangerFill">
            {body}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="onDanger" style={styles.bannerButton} />}
    </View>
  );
}

interface Props {
  tone: Tone;
  result: BoostedRun;
  /** Absent for a saved calculation, which cannot be changed. */
  actions?: RunActions;
}

/** The result's notices of one tone, each with the change that would answer it. */
export function Notices({ tone, result, actions }: Props): ReactElement[] {
  const unitSystem = useUnitSystem();
  return buildNotices(result, unitSystem)
    .filter((notice) => notice.tone === tone)
    .map((notice) => (actions ? addAdvice(notice, result, actions, unitSystem) : notice))
    .map((notice) =>
      notice.tone === 'danger' ? (
        <VelocityBanner key={notice.id} {...notice} />
      ) : (
        <NoticeCard key={notice.id} {...notice} />
      ),
    );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerFill,
  },
  bannerText: { flexDirection: 'row', gap: SPACING.md },
  bannerButton: { minHeight: 46 },
}));
