import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../components/ui/createStyleHook';
import { Caption } from '../../components/ui/Text';
import type { AdConsent, AdSlot } from '../../lib/ads/adSlot';

function TestBanner(): ReactElement {
  return (
    <View style={useStyles().banner}>
      <Caption>Test ad</Caption>
    </View>
  );
}

interface FakeAdScript {
  consent?: AdConsent;
  isOffline?: boolean;
}

/** Loads a banner of the standard 320 × 50 size, or fails to load when offline. */
export function createFakeAdSlot({
  consent = 'granted',
  isOffline = false,
}: FakeAdScript = {}): AdSlot<ReactElement> {
  return {
    requestConsent: async () => consent,
    async load() {
      if (isOffline) throw new Error('Simulated ad load failure: isOffline is true');
      return <TestBanner />;
    },
  };
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    width: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: colors.border,
  },
}));
