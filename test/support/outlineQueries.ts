import { screen } from '@testing-library/react-native';

import { findAncestor } from './screenQueries';

/** The accessible names of the outline's mounted pipe rows, in screen order. */
export function listOutlineLabels(): string[] {
  // FlashList recycles cells, so their order in the tree is not their order on screen.
  const getCellIndex = (row: typeof screen.root): number =>
    findAncestor(row, (props) => 'index' in props).props.index;
  return screen
    .queryAllByLabelText(/, from /)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel);
}

/** Each row as `name<name of its feed`. */
export function listOutlineLinks(): string[] {
  return listOutlineLabels().map(
    (label) => `${label.split(', ')[0]}<${/, from ([^,]+)/.exec(label)?.[1]}`,
  );
}
