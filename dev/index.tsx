import '@expo/metro-runtime';
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { App } from '../components/App';
import type { Services } from '../providers/ServicesProvider';
import { prepareBrowser } from './prepareBrowser';
import { previewPickFile, previewShareFile } from './previewFiles';
import { previewPdf } from './previewPdf';
import { parseScenario } from './scenarios';
import { createScenarioServices } from './scenarioServices';
import { addReadLatency, createScenarioStore } from './scenarioStore';

if (Platform.OS === 'web') prepareBrowser();

/** A scenario runs in memory, so it never touches what was saved without one. */
async function createDevServices(): Promise<Services> {
  const scenario = parseScenario(await Linking.getInitialURL());
  const keyValueStore = scenario ? addReadLatency(createScenarioStore(scenario)) : AsyncStorage;
  // The benchmark times launch from here, which leaves out creating the sample data.
  performance.mark('services-ready');
  return createScenarioServices(scenario ?? {}, keyValueStore, previewPdf, {
    shareFile: previewShareFile,
    pickFile: previewPickFile,
  });
}

function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);
  return services && <App services={services} />;
}

registerRootComponent(DevApp);
