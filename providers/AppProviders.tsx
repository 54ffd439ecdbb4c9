import type { PropsWithChildren, ReactElement } from 'react';

import type { LaunchState } from './launchState';
import { AdProvider } from './AdProvider';
import { DocumentFormProvider } from './DocumentFormProvider';
import { DocumentProvider } from './DocumentProvider';
import { EntitlementProvider } from './EntitlementProvider';
import { HistoryProvider } from './HistoryProvider';
import { ServicesProvider, type Services } from './ServicesProvider';
import { SettingsProvider } from './SettingsProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';
import { UpgradeProvider } from './UpgradeProvider';

interface Props extends PropsWithChildren {
  services: Services;
  launchState: LaunchState;
}

export function AppProviders({ services, launchState, children }: Props): ReactElement {
  return (
    <ServicesProvider value={services}>
      <SettingsProvider initialSettings={launchState.settings}>
        <EntitlementProvider initialEntitlement={launchState.entitlement}>
          <ThemeProvider>
            <ToastProvider>
              <UpgradeProvider>
                <HistoryProvider>
                  <AdProvider>
                    <DocumentProvider
                      initialDraft={launchState.draft}
                      initialSettings={launchState.settings.value}
                    >
                      <DocumentFormProvider>{children}</DocumentFormProvider>
                    </DocumentProvider>
                  </AdProvider>
                </HistoryProvider>
              </UpgradeProvider>
            </ToastProvider>
          </ThemeProvider>
        </EntitlementProvider>
      </SettingsProvider>
    </ServicesProvider>
  );
}
