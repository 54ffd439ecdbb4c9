import { MATERIALS } from '../catalog/materials';
import type {
  CalculatorFormValues,
  EquipmentFormValues,
  FixturesFormValues,
  SegmentFormValues,
} from './formValues';

export const DEFAULT_TEMP_F = 60;

export function createEmptyFixtures(): FixturesFormValues {
  return {
    counts: {},
    supplyKind: 'total',
    extraUnits: { text: '', unit: 'wsfu' },
    hasExtraFlushometers: false,
    continuousFlow: { text: '', unit: 'gpm' },
  };
}

export function createEmptySegment(): SegmentFormValues {
  return {
    flow: { text: '', unit: 'gpm' },
    fixtures: createEmptyFixtures(),
    fixtureDemand: null,
    materialId: 'copper',
    pipeTypeId: MATERIALS.copper.defaultPipeTypeId,
    nominalSizeIn: null,
    diameter: { text: '', unit: 'in' },
    length: { text: '', unit: 'ft' },
    isDrop: false,
    elevation: { text: '', unit: 'ft' },
    jointTypeId: 'soldered',
    fittingCounts: {},
    extraLength: { text: '', unit: 'ft' },
    cValue: { text: '', unit: 'none' },
    roughness: { text: '', unit: 'roughnessMm' },
  };
}

export function createEmptyEquipment(): EquipmentFormValues {
  return {
    includedKinds: [],
    switchSetting: '40/60',
    isExistingTank: false,
    fields: {
      supplyPressure: { text: '', unit: 'psi' },
      requiredPressure: { text: '', unit: 'psi' },
      efficiency: { text: '', unit: 'percent' },
      highestSupply: { text: '', unit: 'psi' },
      falloff: { text: '', unit: 'psi' },
      pumpFlow: { text: '', unit: 'gpm' },
      runTime: { text: '', unit: 'min' },
      cutIn: { text: '', unit: 'psi' },
      cutOut: { text: '', unit: 'psi' },
      precharge: { text: '', unit: 'psi' },
      tankVolume: { text: '', unit: 'gal' },
    },
  };
}

export function createEmptyForm(): CalculatorFormValues {
  return {
    segments: [createEmptySegment()],
    selectedIndex: 0,
    method: 'hw',
    temperature: { text: String(DEFAULT_TEMP_F), unit: 'f' },
    supply: {
      pressure: { text: '', unit: 'psi' },
      devices: [],
      required: { text: '', unit: 'psi' },
      requiredFixtureId: null,
    },
    equipment: createEmptyEquipment(),
  };
}
