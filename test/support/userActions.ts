import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';
import { findAncestor } from './screenQueries';

type Name = string | RegExp;

const SWIPE_ACTION_WIDTH = 76;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getOption(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getMaterialPicker() {
  return screen.getByRole('combobox', { name: 'Material' });
}

export function getField(label: string) {
  const field = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  if (!field) throw new Error(`No text input has the label "${label}"`);
  return field;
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
  await pressElement(getMaterialPicker());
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
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  act(() => DeviceEventEmitter.emit('appState:change', status));
  await advanceTime();
}

/** Saves the result on screen through the save sheet. */
export async function saveResult(textByLabel: Record<string, string> = {}): Promise<void> {
  await pressButton('Save');
  await fillFields(textByLabel);
  await pressButton('Save');
}

export async function buyPro(): Promise<void> {
  await pressButton(/^Buy /);
}

/** Drags a History row to the left by `distance` points and releases it. */
export async function swipeRow(name: Name, distance: number): Promise<void> {
  const row = screen
    .getAllByTestId(/^swipe-/)
    .find((element) => within(element).queryByRole('button', { name }));
  if (!row) throw new Error(`No swipeable row has the name ${name}`);
  const [panDetector] = within(row).UNSAFE_getAllByType(GestureDetector);
  // Jest has no layout. With `measure` mocked to the origin, the row opens by its reported width.
  fireEvent(panDetector.findByProps({ collapsable: false }), 'layout', {
    nativeEvent: { layout: { width: SWIPE_ACTION_WIDTH } },
  });
  act(() =>
    fireGestureHandler(panDetector.props.gesture, [
      { translationX: 0 },
      { translationX: -distance / 2 },
      { translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
  await advanceTime();
}

/** Deletes a History row through its screen reader action. */
export async function deleteRow(name: Name): Promise<void> {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

/** Presses the Undo of the toast that shows `message`. */
export async function pressUndo(message: Name): Promise<void> {
  const toast = findAncestor(screen.getByText(message), (props) => props.role === 'status');
  await pressElement(within(toast).getByRole('button', { name: 'Undo' }));
}

/** Flips the platform switch whose accessible name is `name`. */
export async function toggleSwitch(name: string): Promise<void> {
  // Testing Library does not give the role to Android's native switch.
  const element = screen
    .getAllByLabelText(name)
    .find(({ props }) => props.accessibilityRole === 'switch');
  if (!element) throw new Error(`No switch has the label "${name}"`);
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  await advanceTime();
}
