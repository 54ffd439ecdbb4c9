import type { DemandMethod } from '../demand/types';
import type { CheckId } from '../hydraulics/findings';
import { listPresent } from './rows';
import type { SystemIndex } from './systemIndex';

/** The section of each rule, by method. The IAPMO method is an appendix of the UPC. */
interface CodeSections {
  staticPressure: string;
  serviceSize: string;
  /** Null where the app has no source for a section. */
  fixtureSupplySize: string | null;
}

const UPC_SECTIONS: CodeSections = {
  staticPressure: 'UPC 608.2',
  serviceSize: 'UPC 610.8',
  fixtureSupplySize: null,
};

export const CODE_SECTIONS: Record<DemandMethod, CodeSections> = {
  ipc: {
    staticPressure: 'IPC 604.8',
    serviceSize: 'IPC 603.1',
    fixtureSupplySize: 'IPC Table 604.5',
  },
  upc: UPC_SECTIONS,
  iapmo: UPC_SECTIONS,
};

export const DEMAND_CITATIONS: Record<DemandMethod, string> = {
  ipc: 'Fixture units are from IPC Table E103.3(2), and peak demand is the next higher row of Table E103.3(3).',
  upc: 'Fixture units are from UPC Table 610.3, and peak demand is read from its Appendix A curve.',
  iapmo:
    'Peak demand follows the method of IAPMO’s Peak Water Demand Study (2017), the basis of UPC Appendix M. Truebore is not IAPMO’s calculator.',
};

function describeRequiredPressureSource({ input }: SystemIndex): string | false {
  const outlets = input.outlets.filter((outlet) => !outlet.isReference);
  const isAutomatic = outlets.some(
    ({ requiredPsi, fixtureCounts }) =>
      requiredPsi === null && Object.keys(fixtureCounts).length > 0,
  );
  if (isAutomatic && input.demandMethod !== 'ipc')
    return 'Each fixture needs at least the residual pressure of UPC 608.1, or the flow pressure of IPC Table 604.3 where that is higher.';
  return (
    (isAutomatic || outlets.some((outlet) => outlet.requiredFixtureId !== null)) &&
    'The pressure that each fixture needs is from IPC Table 604.3.'
  );
}

/** The code sections that this calculation relied on. */
export function listCitations(index: SystemIndex): string[] {
  const { input, result } = index;
  const sections = CODE_SECTIONS[input.demandMethod];
  const isChecked = (checkId: CheckId): boolean =>
    result.checks.some(({ id, level }) => id === checkId && level !== 'not-checked');
  const hasDemand = result.pipes.some((pipe) => pipe.demand !== null);
  const hasService = input.pipes.some((pipe) => pipe.isService);
  return listPresent([
    hasDemand && DEMAND_CITATIONS[input.demandMethod],
    isChecked('outlet-pressure') && describeRequiredPressureSource(index),
    isChecked('static-pressure') &&
      `The static pressure limit is that of ${sections.staticPressure}.`,
    hasService && `The smallest service is that of ${sections.serviceSize}.`,
    hasDemand &&
      isChecked('minimum-size') &&
      sections.fixtureSupplySize !== null &&
      `The smallest fixture supplies are from ${sections.fixtureSupplySize}.`,
  ]);
}
