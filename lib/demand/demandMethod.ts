export const DEMAND_METHODS = ['ipc', 'upc', 'iapmo'] as const;
export type DemandMethod = (typeof DEMAND_METHODS)[number];
export type FixtureUnitMethod = Exclude<DemandMethod, 'iapmo'>;

export const DEMAND_METHOD_LABELS: Record<DemandMethod, string> = {
  ipc: 'IPC',
  upc: 'UPC',
  iapmo: 'IAPMO',
};
