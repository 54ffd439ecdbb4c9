import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './components/App';
import { createStoreBilling } from './lib/billing/storeBilling';
import { sharePdf } from './lib/pdf/sharePdf';
import type { Services } from './providers/ServicesProvider';

const services: Services = {
  billing: createStoreBilling(),
  // The ad vendor's adapter goes here. See docs/release.md.
  adSlot: null,
  keyValueStore: AsyncStorage,
  exportPdf: sharePdf,
};

registerRootComponent(() => createElement(App, { services }));
