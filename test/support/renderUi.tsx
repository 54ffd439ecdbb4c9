import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UiHost } from '../../components/UiHost';
import { Screen } from '../../components/ui/Screen';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createScenarioServices } from '../../dev/scenarioServices';
import { createScenarioStore } from '../../dev/scenarioStore';
import { AppProviders } from '../../providers/AppProviders';
import { loadLaunchState } from '../../providers/launchState';
import { advanceTime } from './renderApp';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only content of a screen, with the app's providers and fake timers. */
export async function renderUi(element: ReactElement): Promise<void> {
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'performance'] });
  const store = createScenarioStore({});
  const services = createScenarioServices({}, store, jest.fn(), createFakeFiles());
  render(
    <GestureHandlerRootView>
      <AppProviders services={services} launchState={await loadLaunchState(store)}>
        <UiHost>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Test">{() => <Screen>{element}</Screen>}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </UiHost>
      </AppProviders>
    </GestureHandlerRootView>,
  );
  await advanceTime();
}
