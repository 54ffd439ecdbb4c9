import type { JointTypeId } from './fittings';

export const MATERIAL_IDS = [
  'copper',
  'pvc',
  'cpvc',
  'pex',
  'hdpe',
  'galvanized-steel',
  'commercial-steel',
  'cast-iron',
  'wrought-iron',
  'concrete',
  'asbestos-cement',
] as const;

export type MaterialId = (typeof MATERIAL_IDS)[number];

export interface Material {
  label: string;
  /** Hazen-Williams coefficient. */
  c: number;
  /** Absolute roughness for Darcy-Weisbach. */
  roughnessMm: number;
  /** Null where no dependable table of diameters exists. */
  defaultPipeTypeId: string | null;
  /** The default comes first. Empty where only the Crane ratios apply. */
  jointTypeIds: readonly JointTypeId[];
  /** Usual service rating: Plastic Pipe and Fittings Association; Harvel derating table. */
  maxServiceTempF?: number;
}

export const MATERIALS: Record<MaterialId, Material> = {
  copper: {
    label: 'Copper',
    c: 140,
    roughnessMm: 0.0015,
    defaultPipeTypeId: 'copper-type-l',
    jointTypeIds: ['soldered'],
  },
  pvc: {
    label: 'PVC',
    c: 150,
    roughnessMm: 0.0015,
    defaultPipeTypeId: 'pvc-sch-40',
    jointTypeIds: ['socket'],
    maxServiceTempF: 140,
  },
  cpvc: {
    label: 'CPVC',
    c: 150,
    roughnessMm: 0.0015,
    defaultPipeTypeId: 'cpvc-cts-sdr-11',
    jointTypeIds: ['socket'],
    maxServiceTempF: 180,
  },
  pex: {
    label: 'PEX',
    c: 150,
    roughnessMm: 0.007,
    defaultPipeTypeId: 'pex-sdr-9',
    jointTypeIds: ['plastic-insert', 'metal-insert', 'plastic-expansion'],
    maxServiceTempF: 180,
  },
  hdpe: {
    label: 'HDPE',
    c: 150,
    roughnessMm: 0.0015,
    defaultPipeTypeId: 'hdpe-ips-dr-11',
    jointTypeIds: ['plastic-insert', 'socket'],
    maxServiceTempF: 140,
  },
  'galvanized-steel': {
    label: 'Galvanized steel',
    c: 120,
    roughnessMm: 0.15,
    defaultPipeTypeId: 'galvanized-steel-sch-40',
    jointTypeIds: ['threaded'],
  },
  'commercial-steel': {
    label: 'Commercial steel',
    c: 120,
    roughnessMm: 0.045,
    defaultPipeTypeId: 'commercial-steel-sch-40',
    jointTypeIds: ['threaded'],
  },
  'cast-iron': {
    label: 'Cast iron',
    c: 130,
    roughnessMm: 0.26,
    defaultPipeTypeId: null,
    jointTypeIds: [],
  },
  'wrought-iron': {
    label: 'Wrought iron',
    c: 100,
    roughnessMm: 0.045,
    defaultPipeTypeId: 'wrought-iron-standard',
    jointTypeIds: ['threaded'],
  },
  concrete: {
    label: 'Concrete',
    c: 120,
    roughnessMm: 1.0,
    defaultPipeTypeId: null,
    jointTypeIds: [],
  },
  'asbestos-cement': {
    label: 'Asbestos cement',
    c: 140,
    roughnessMm: 0.0015,
    defaultPipeTypeId: null,
    jointTypeIds: [],
  },
};
