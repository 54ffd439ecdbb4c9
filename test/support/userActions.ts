import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getOption(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export async function pressElement(element: ReturnType<typeof getButton>): Promise<void> {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: Name): Promise<void> {
  await pressElement(getButton(name));
}

/** Both presses arrive before React renders the effect of the first. */
export async function doublePressButton(name: Name): Promise<void> {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function selectOption(name: Name): Promise<void> {
  await pressElement(getOption(name));
}

/** Replaces the text of each field, by label, and leaves the field. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = getField(label);
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
    await advanceTime();
  }
}

export async function selectMaterial(name: string): Promise<void> {
  await pressButton('Material');
  await selectOption(name);
}

/** Turns the wheel in its sheet on iOS, and selects from the dropdown on Android. */
export async function selectUnit(fieldLabel: string, symbol: string): Promise<void> {
  const label = `${fieldLabel} unit`;
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen.getAllByLabelText(label).find((element) => element.props.items);
  if (!picker) throw new Error(`No native picker has the label "${label}"`);
  const items: { label: string; value: string }[] = picker.props.items;
  const index = items.findIndex((item) => item.label.startsWith(`${symbol} `));
  if (index < 0) throw new Error(`Picker "${label}" has no item with the symbol "${symbol}"`);

  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newValue: items[index].value, newIndex: index } });
    await pressButton('Done');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
    await advanceTime();
  }
}

export async function openTab(name: 'Calculator' | 'History' | 'Settings'): Promise<void> {
  await pressElement(screen.getByLabelText(name));
}

export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** Leaves the top stack screen: the back swipe on iOS, the back button on Android. */
export async function navigateBack(): Promise<void> {
  if (Platform.OS === 'android') return pressAndroidBack();
  const topScreen = screen.UNSAFE_root.findAll((node) => String(node.type) === 'RNSScreen')
    .filter((node) => node.props.screenId)
    .at(-1);
  if (!topScreen) throw new Error('No native stack screen is mounted');
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  act(() => DeviceEventEmitter.emit('appState:change', status));
  await advanceTime();
}
