import { screen } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';

/** The text color of each theme, from the design tokens. */
const SCHEMES_BY_TEXT_COLOR: Record<string, string> = { '#0F1F2E': 'light', '#EAF0F6': 'dark' };

type TestElement = typeof screen.root;

/** The nearest ancestor of `element` whose props `isMatch` accepts. */
export function findAncestor(
  element: TestElement,
  isMatch: (props: TestElement['props']) => boolean,
): TestElement {
  let ancestor = element.parent;
  while (ancestor && !isMatch(ancestor.props)) ancestor = ancestor.parent;
  if (!ancestor) throw new Error(`No ancestor of the element matches ${isMatch}`);
  return ancestor;
}

/** The upgrade sheet, or null while it is closed. */
export function queryUpgradeSheet() {
  return screen.queryByLabelText('Truebore Pro');
}

/** The scheme in which the Settings tab is drawn. */
export function getSettingsScheme(): string {
  const { style } = screen.getByRole('heading', { name: 'Settings' }).props;
  return SCHEMES_BY_TEXT_COLOR[StyleSheet.flatten(style).color];
}

/** The label of the text input that last received `focus()`. */
export function getFocusedLabel(): string | undefined {
  const input = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as
    TextInput | undefined;
  return input?.props['aria-label'];
}

/** Asserts at least one row, because a figure can be in the summary card and again under it. */
export function expectRow(label: string | RegExp): void {
  expect(screen.queryAllByLabelText(label)).not.toHaveLength(0);
}
