import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './components/App';
import { createStoreBilling } from './lib/billing/storeBilling';
import { pickFile } from './lib/export/backup/pickFile';
import { shareFile } from './lib/export/backup/shareFile';
import { sharePdf } from './lib/export/pdf/sharePdf';
import type { Services } from './providers/ServicesProvider';

const services: Services = {
  billing: createStoreBilling(),
  // The ad vendor's adapter goes here. See docs/release.md.
  adSlot: null,
  keyValueStore: AsyncStorage,
  exportPdf: sharePdf,
  shareFile,
  pickFile,
};

registerRootComponent(() => createElement(App, { services }));
