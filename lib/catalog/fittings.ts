/** Length-to-diameter ratios from Crane TP-410. The coupling's is derived from IPC Table E103.3(6). */
export const FITTINGS = {
  'elbow-90': { label: '90° elbow', lengthDiameterRatio: 30 },
  'elbow-90-long-radius': { label: 'Long-radius 90° elbow', lengthDiameterRatio: 20 },
  'elbow-45': { label: '45° elbow', lengthDiameterRatio: 16 },
  'tee-run': { label: 'Tee (straight through)', lengthDiameterRatio: 20 },
  'tee-branch': { label: 'Tee (through branch)', lengthDiameterRatio: 60 },
  coupling: { label: 'Coupling', lengthDiameterRatio: 5 },
  'ball-valve': { label: 'Ball valve', lengthDiameterRatio: 3 },
  'gate-valve': { label: 'Gate valve', lengthDiameterRatio: 8 },
  'globe-valve': { label: 'Globe valve', lengthDiameterRatio: 340 },
  'angle-valve': { label: 'Angle valve', lengthDiameterRatio: 150 },
  'swing-check-valve': { label: 'Swing check valve', lengthDiameterRatio: 100 },
  'lift-check-valve': { label: 'Spring or lift check valve', lengthDiameterRatio: 600 },
  'butterfly-valve': { label: 'Butterfly valve', lengthDiameterRatio: 45 },
  'foot-valve': { label: 'Foot valve with strainer', lengthDiameterRatio: 420 },
} as const;

export type FittingId = keyof typeof FITTINGS;
export type FittingValues = Partial<Record<FittingId, number>>;
export const FITTING_IDS = Object.keys(FITTINGS) as FittingId[];

export const JOINT_TYPE_IDS = [
  'soldered',
  'threaded',
  'socket',
  'plastic-insert',
  'metal-insert',
  'plastic-expansion',
] as const;
export type JointTypeId = (typeof JOINT_TYPE_IDS)[number];
