import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FREE_HISTORY_LIMIT } from '../../lib/history/calculations';
import { SPACING } from '../../lib/theme/metrics';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useShowConfirmation } from '../../providers/ToastProvider';
import { useUpgradeState, type UpgradeRequest } from '../../providers/UpgradeProvider';
import { Button, TextButton } from '../ui/Button';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, RowContent } from '../ui/ListRow';
import { NoticeCard, StatusNotice } from '../ui/NoticeCard';
import { Overlay } from '../ui/Overlay';
import { PipeIllustration } from '../ui/PipeIllustration';
import { Sheet, SheetTitle } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { usePurchase } from './usePurchase';

interface Feature {
  icon: IconName;
  title: string;
  subtitle: string;
}

const FEATURES: Feature[] = [
  {
    icon: 'infinity',
    title: 'Unlimited history',
    subtitle: `Keep every job, not only ${FREE_HISTORY_LIMIT}`,
  },
  {
    icon: 'file-text',
    title: 'PDF export',
    subtitle: 'For the inspector: one job or a whole project',
  },
  { icon: 'moon', title: 'Dark theme', subtitle: 'For crawl spaces and plant rooms' },
];
const NO_ADS_FEATURE: Feature = { icon: 'eye-off', title: 'No ads', subtitle: 'Only your numbers' };

/** Below this window height the illustration is omitted, so that the features fit. */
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

function UpgradeSheet({
  request,
  onClose,
}: {
  request: UpgradeRequest;
  onClose: () => void;
}): ReactElement {
  const { isPro } = useEntitlement();
  const { height } = useWindowDimensions();
  const features = useServices().adSlot ? [...FEATURES, NO_ADS_FEATURE] : FEATURES;
  const { reason, isSaveLimit } = request;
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
        {height >= MIN_ILLUSTRATED_HEIGHT && !isSaveLimit && <PipeIllustration height={104} />}
        <SheetTitle variant="title" style={layout.centeredText}>
          {isPro ? 'Pro is unlocked' : 'Truebore Pro'}
        </SheetTitle>
        <Text color="textSecondary" style={layout.centeredText}>
          {isPro
            ? 'Thank you. It is yours to keep.'
            : [reason, 'Pay once. No subscription.'].filter(Boolean).join('\n')}
        </Text>
      </View>
      {isSaveLimit && (
        <NoticeCard
          tone="note"
          title={`You have used all ${FREE_HISTORY_LIMIT} free saves.`}
          body="Deleting one in History frees a save. What you typed here is kept."
        />
      )}
      {features.map(({ icon, ...text }) => (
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

/**
 * Shows the upgrade sheet on request, and runs the request's `onUnlock` once Pro unlocks. Every
 * unlock is confirmed, including an approval that arrives after the sheet has closed.
 */
export function UpgradeOverlay(): ReactElement | null {
  const { request, closeUpgrade } = useUpgradeState();
  const { isPro } = useEntitlement();
  const showConfirmation = useShowConfirmation();
  const wasPro = useRef(isPro);

  useEffect(() => {
    if (isPro && !wasPro.current) {
      playSuccessHaptic();
      showConfirmation('Pro is unlocked. Thank you.');
    }
    wasPro.current = isPro;
  }, [isPro, showConfirmation]);

  useEffect(() => {
    if (!isPro || !request?.onUnlock) return;
    closeUpgrade();
    request.onUnlock();
  }, [isPro, request, closeUpgrade]);

  return (
    request && (
      <Overlay>
        <UpgradeSheet request={request} onClose={closeUpgrade} />
      </Overlay>
    )
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  secondaryButtons: { justifyContent: 'space-around' },
});
