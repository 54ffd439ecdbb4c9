import type { ReportProgress } from '../../lib/export/backup/files';

const MIN_PROGRESS_STEP = 0.04;

/** Drops small increments, because each report renders the screen that holds the sheet. */
export function throttleProgress(reportProgress: ReportProgress): ReportProgress {
  let reportedFraction = -Infinity;
  return (fraction) => {
    if (fraction - reportedFraction < MIN_PROGRESS_STEP) return;
    reportedFraction = fraction;
    reportProgress(fraction);
  };
}
