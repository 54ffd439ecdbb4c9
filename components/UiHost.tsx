import type { PropsWithChildren, ReactElement } from 'react';

import { ToastList } from './ToastList';
import { OverlayHost } from './ui/Overlay';
import { PressGuardProvider } from './ui/PressGuard';
import { ScreenToastContext } from './ui/Screen';

const TOAST_LIST = <ToastList />;

/** Supplies the contexts that screens, sheets and guarded controls require. */
export function UiHost({ children }: PropsWithChildren): ReactElement {
  return (
    <PressGuardProvider>
      <ScreenToastContext value={TOAST_LIST}>
        <OverlayHost>{children}</OverlayHost>
      </ScreenToastContext>
    </PressGuardProvider>
  );
}
