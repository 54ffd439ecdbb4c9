import type { ReactElement } from 'react';

import { DetailsSheet, type DetailsSheetProps } from './DetailsSheet';

/** Takes the `sheetProps` of `useSaveCalculation`. */
export function SaveSheet({ details }: { details: DetailsSheetProps | null }): ReactElement | null {
  return details && <DetailsSheet {...details} />;
}
