import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../components/App';
import type { FakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeFiles, type FakeFiles } from '../../dev/fakes/fakeFiles';
import type { MemoryStore } from '../../dev/fakes/memoryStore';
import type { Scenario } from '../../dev/scenarios';
import { createScenarioServices } from '../../dev/scenarioServices';
import { createScenarioStore } from '../../dev/scenarioStore';
import type { PdfDocument } from '../../lib/export/pdf/pdfDocument';
import type { Services } from '../../providers/ServicesProvider';

/** Replaces the services that the scenario would create. */
export interface ServiceOverrides extends Partial<Services> {
  billing?: FakeBilling;
  keyValueStore?: MemoryStore;
}

export interface RenderedApp {
  services: Services & { billing: FakeBilling };
  store: MemoryStore;
  /** Every document passed to the default `exportPdf`, in order. */
  exportedPdfs: PdfDocument[];
  /** The default `shareFile` and `pickFile`. */
  files: FakeFiles;
  /**
   * Force-quits and relaunches on the same store. With no argument the services are kept too;
   * `scenario` creates new ones, and its storage fields are ignored.
   */
  restart: (scenario?: Scenario) => Promise<RenderedApp>;
}

/** Advances the fake clock by `durationMs`, and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app with fake services and fake timers. Resolves on the Calculator. */
export async function renderApp(
  scenario: Scenario = {},
  overrides: ServiceOverrides = {},
): Promise<RenderedApp> {
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'performance'] });
  const store = overrides.keyValueStore ?? createScenarioStore(scenario);
  const files = createFakeFiles();
  const exportedPdfs: PdfDocument[] = [];
  const exportPdf = async (pdf: PdfDocument): Promise<void> => void exportedPdfs.push(pdf);
  const services = { ...createScenarioServices(scenario, store, exportPdf, files), ...overrides };

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await advanceTime();
    screen.getByRole('heading', { name: 'Calculator' });
  }

  const app: RenderedApp = {
    services,
    store,
    exportedPdfs,
    files,
    async restart(nextScenario) {
      screen.unmount();
      if (nextScenario) return renderApp(nextScenario, { keyValueStore: store });
      await launchApp();
      return app;
    },
  };
  await launchApp();
  return app;
}
