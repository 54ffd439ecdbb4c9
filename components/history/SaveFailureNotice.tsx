import type { ReactElement } from 'react';

import { StatusNotice } from '../ui/NoticeCard';

export function SaveFailureNotice(): ReactElement {
  return (
    <StatusNotice
      tone="danger"
      title="Could not save"
      body="Check the free space on this phone, then try again."
    />
  );
}
