import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createRequiredContext } from './requiredContext';

export interface UpgradeRequest {
  /** Why the sheet opened, for the user. */
  reason?: string;
  /** True for a save that the free limit blocked. It replaces `reason`. */
  isSaveLimit?: boolean;
  /** The action that requires Pro. It runs if Pro unlocks while the sheet is open. */
  onUnlock?: () => void;
}

interface UpgradeState {
  request: UpgradeRequest | null;
  closeUpgrade: () => void;
}

const [OpenUpgradeContext, useOpenUpgrade] =
  createRequiredContext<(request: UpgradeRequest) => void>('UpgradeProvider');
const [UpgradeStateContext, useUpgradeState] =
  createRequiredContext<UpgradeState>('UpgradeProvider');
export { useOpenUpgrade, useUpgradeState };

export function UpgradeProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<UpgradeRequest | null>(null);
  const closeUpgrade = useCallback(() => setRequest(null), []);
  return (
    <OpenUpgradeContext value={setRequest}>
      <UpgradeStateContext value={{ request, closeUpgrade }}>{children}</UpgradeStateContext>
    </OpenUpgradeContext>
  );
}
