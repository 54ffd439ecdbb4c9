import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useUpgradeState } from '../../providers/UpgradeProvider';
import { Button, TextButton } from '../ui/Button';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, RowContent } from '../ui/ListRow';
import { StatusNotice } from '../ui/NoticeCard';
import { Overlay } from '../ui/Overlay';
import { PipeIllustration } from '../ui/PipeIllustration';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { usePurchase } from './usePurchase';

const FEATURES: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'infinity', title: 'Unlimited history', subtitle: 'Keep every job, not only ten' },
  { icon: 'file-text', title: 'PDF export', subtitle: 'A report to hand to the inspector' },
  { icon: 'moon', title: 'Dark theme', subtitle: 'For crawl spaces and plant rooms' },
  { icon: 'eye-off', title: 'No ads', subtitle: 'Only your numbers' },
];

/** On a shorter screen the features need the illustration's room. */
const MIN_ILLUSTRATED_HEIGHT = 720;

function PurchaseControls({ onClose }: { onClose: () => void }): ReactElement {
  const { price, runningAction, message, runAction } = usePurchase();
  const isBusy = runningAction !== null;

  function getBuyLabel(): string {
    if (runningAction === 'buy') return 'Waiting for the store…';
    if (price.status === 'ready') return `Buy for ${price.text}`;
    return price.status === 'loading' ? 'Getting the price…' : 'Buy Pro';
  }

  return (
    <>
      {message && <StatusNotice {...message} />}
      <Button
        label={getBuyLabel()}
        variant="primary"
        isBusy={runningAction === 'buy' || price.status === 'loading'}
        isDisabled={isBusy}
        onPress={() => runAction('buy')}
      />
      <View style={[layout.spread, styles.secondaryButtons]}>
        <TextButton
          label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
          isDisabled={isBusy}
          onPress={() => runAction('restore')}
        />
        <TextButton label="Cancel" onPress={onClose} />
      </View>
    </>
  );
}

function UpgradeSheet({ reason, onClose }: { reason?: string; onClose: () => void }): ReactElement {
  const { isPro } = useEntitlement();
  const { height } = useWindowDimensions();
  return (
    <Sheet
      title="Truebore Pro"
      isHeaderHidden
      onClose={onClose}
      footer={
        isPro ? <Button label="Done" onPress={onClose} /> : <PurchaseControls onClose={onClose} />
      }
    >
      <View style={styles.header}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <PipeIllustration height={104} />}
        <Text variant="title" role="heading" style={layout.centeredText}>
          {isPro ? 'Pro is unlocked' : 'Truebore Pro'}
        </Text>
        <Text color="textSecondary" style={layout.centeredText}>
          {isPro
            ? 'Thank you. It is yours to keep.'
            : [reason, 'Pay once. No subscription.'].filter(Boolean).join('\n')}
        </Text>
      </View>
      {FEATURES.map(({ icon, ...text }) => (
        <RowContent
          key={icon}
          {...text}
          leading={<IconTile name={icon} />}
          trailing={isPro && <Icon name="check" color="success" />}
        />
      ))}
    </Sheet>
  );
}

/** Shows the upgrade sheet on request. Once Pro unlocks, it runs the request's `onUnlock`. */
export function UpgradeOverlay(): ReactElement | null {
  const { request, closeUpgrade } = useUpgradeState();
  const { isPro } = useEntitlement();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isPro || !request) return;
    playSuccessHaptic();
    showToast('Pro is unlocked. Thank you.');
    if (!request.onUnlock) return;
    closeUpgrade();
    request.onUnlock();
  }, [isPro, request, closeUpgrade, showToast]);

  return (
    request && (
      <Overlay>
        <UpgradeSheet reason={request.reason} onClose={closeUpgrade} />
      </Overlay>
    )
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  secondaryButtons: { justifyContent: 'space-around' },
});
