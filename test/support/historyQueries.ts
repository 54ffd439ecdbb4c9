import { screen } from '@testing-library/react-native';

import { findAncestor } from './screenQueries';

/** The titles of the History rows, in screen order. */
export function listRowTitles(): string[] {
  // FlashList recycles cells, so their order in the tree is not their order on screen.
  const getCellIndex = (row: typeof screen.root): number =>
    findAncestor(row, (props) => 'index' in props).props.index;
  return screen
    .queryAllByRole('button', { name: / GPM, .*, [\d.,−]+ (psi|GPM) / })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
