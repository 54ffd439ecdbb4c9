export type Occupancy = 'private' | 'public' | 'assembly' | 'any';
export type UnitsRow = readonly [cold: number, hot: number, total: number];
type IapmoRow = readonly [
  probability: number,
  flowGpm: number,
  coefficient: number,
  exponent: number,
];

/** A property is absent where its table does not list the fixture. The printed codes were not opened. */
export interface FixtureRow {
  id: string;
  label: string;
  occupancy: Occupancy;
  connection: 'cold' | 'hot' | 'both';
  hasFlushometerValve?: true;
  /**
   * IPC Table E103.3(2), whose public rows also serve assembly use. It has no hose bibb, which takes
   * the UPC's value.
   */
  ipc?: UnitsRow;
  /** IPC Table 604.5. */
  ipcSizeIn?: number;
  /** UPC Table 610.3. Cold and hot are 3/4 of the total where a fixture has both. */
  upc?: UnitsRow;
  /** UPC Table 610.3. */
  upcSizeIn?: number;
  /**
   * Buchberger and others, Peak Water Demand Study, IAPMO, 2017. The multi-family coefficient and
   * exponent are from one source: Omaghomi and others, 2020.
   */
  iapmo?: IapmoRow;
  /** The id in `FIXTURE_PRESSURES` (IPC Table 604.3) that gives the pressure and the flow. */
  pressureRowId?: string;
  /** Replaces the flow of `pressureRowId` where that row belongs to a similar fixture. Null: unknown. */
  flowGpm?: number | null;
  /** The fixtures of a bathroom group. */
  partIds?: readonly string[];
}

// prettier-ignore
export const COMMON_FIXTURE_ROWS: readonly FixtureRow[] = [
  { id: 'water-closet-flush-tank-private', label: 'Water closet, flush tank', occupancy: 'private',
    connection: 'cold', ipc: [2.2, 0, 2.2], ipcSizeIn: 0.375, upc: [2.5, 0, 2.5], upcSizeIn: 0.5,
    iapmo: [0.01, 3, 0.75, -0.07], pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'lavatory-private', label: 'Lavatory', occupancy: 'private', connection: 'both',
    ipc: [0.5, 0.5, 0.7], ipcSizeIn: 0.375, upc: [0.75, 0.75, 1], upcSizeIn: 0.5,
    iapmo: [0.02, 1.5, 1.1, -0.15], pressureRowId: 'lavatory-private' },
  { id: 'bathtub-private', label: 'Bathtub', occupancy: 'private', connection: 'both',
    ipc: [1, 1, 1.4], ipcSizeIn: 0.5, upc: [3, 3, 4], upcSizeIn: 0.5,
    iapmo: [0.055, 5.5, 0.92, -0.28], pressureRowId: 'bathtub-balanced' },
  { id: 'shower-head-private', label: 'Shower head', occupancy: 'private', connection: 'both',
    ipc: [1, 1, 1.4], ipcSizeIn: 0.5, upc: [1.5, 1.5, 2], upcSizeIn: 0.5,
    iapmo: [0.045, 2, 0.82, -0.3], pressureRowId: 'shower-balanced' },
  { id: 'kitchen-sink-private', label: 'Kitchen sink', occupancy: 'private', connection: 'both',
    ipc: [1, 1, 1.4], ipcSizeIn: 0.5, upc: [1.125, 1.125, 1.5], upcSizeIn: 0.5,
    iapmo: [0.02, 2.2, 1.1, -0.15], pressureRowId: 'sink-residential' },
  { id: 'dishwasher-private', label: 'Dishwasher', occupancy: 'private', connection: 'hot',
    ipc: [0, 1.4, 1.4], ipcSizeIn: 0.5, upc: [0, 1.5, 1.5], upcSizeIn: 0.5,
    iapmo: [0.005, 1.3, 1, -0.1], pressureRowId: 'dishwasher-residential' },
  { id: 'washing-machine-8-lb-private', label: 'Washing machine (8 lb)', occupancy: 'private',
    connection: 'both', ipc: [1, 1, 1.4], upc: [3, 3, 4], upcSizeIn: 0.5,
    iapmo: [0.055, 3.5, 0.95, -0.3], pressureRowId: 'laundry-tray', flowGpm: 3.5 },
  { id: 'hose-bibb', label: 'Hose bibb', occupancy: 'any', connection: 'cold', ipc: [2.5, 0, 2.5],
    ipcSizeIn: 0.5, upc: [2.5, 0, 2.5], upcSizeIn: 0.5, pressureRowId: 'sillcock-hose-bibb' },
  { id: 'bathroom-group-flush-tank-private', label: 'Bathroom group, flush tank',
    occupancy: 'private', connection: 'both', ipc: [2.7, 1.5, 3.6],
    partIds: ['bathtub-private', 'lavatory-private', 'water-closet-flush-tank-private'] },
  { id: 'laundry-trays-1-to-3-private', label: 'Laundry trays (1 to 3)', occupancy: 'private',
    connection: 'both', ipc: [1, 1, 1.4], ipcSizeIn: 0.5, upc: [1.125, 1.125, 1.5], upcSizeIn: 0.5,
    iapmo: [0.02, 2, 1.1, -0.15], pressureRowId: 'laundry-tray' },
];

// prettier-ignore
export const OTHER_FIXTURE_ROWS: readonly FixtureRow[] = [
  { id: 'bar-sink-private', label: 'Bar sink', occupancy: 'private', connection: 'both',
    upc: [0.75, 0.75, 1], upcSizeIn: 0.5, iapmo: [0.02, 1.5, 1.1, -0.15],
    pressureRowId: 'sink-residential', flowGpm: null },
  { id: 'bar-sink-public', label: 'Bar sink', occupancy: 'public', connection: 'both',
    upc: [1.5, 1.5, 2], upcSizeIn: 0.5, pressureRowId: 'sink-residential', flowGpm: null },
  { id: 'bathroom-group-flushometer-valve-private', label: 'Bathroom group, flushometer valve',
    occupancy: 'private', connection: 'both', hasFlushometerValve: true, ipc: [6, 3, 8],
    partIds: ['bathtub-private', 'lavatory-private', 'water-closet-flushometer-valve-private'] },
  { id: 'bathtub-public', label: 'Bathtub', occupancy: 'public', connection: 'both', ipc: [3, 3, 4],
    ipcSizeIn: 0.5, upc: [3, 3, 4], upcSizeIn: 0.5, pressureRowId: 'bathtub-balanced' },
  { id: 'bathtub-no-shower-private', label: 'Bathtub without shower', occupancy: 'private',
    connection: 'both', ipc: [1, 1, 1.4], ipcSizeIn: 0.5, upc: [3, 3, 4], upcSizeIn: 0.5,
    iapmo: [0.01, 5.5, 1.2, -0.25], pressureRowId: 'bathtub-balanced' },
  { id: 'bathtub-3-4-in-fill-valve', label: 'Bathtub, 3/4 in fill valve', occupancy: 'any',
    connection: 'both', upc: [7.5, 7.5, 10], upcSizeIn: 0.75, pressureRowId: 'bathtub-balanced',
    flowGpm: null },
  { id: 'bidet-private', label: 'Bidet', occupancy: 'private', connection: 'both',
    ipc: [1.5, 1.5, 2], ipcSizeIn: 0.375, upc: [0.75, 0.75, 1], upcSizeIn: 0.5,
    iapmo: [0.01, 2, 0.75, -0.07], pressureRowId: 'bidet-thermostatic-valve' },
  { id: 'clinical-sink-faucet-public', label: 'Clinical sink, faucet', occupancy: 'public',
    connection: 'both', upc: [2.25, 2.25, 3], upcSizeIn: 0.5, pressureRowId: 'sink-residential',
    flowGpm: null },
  { id: 'clinical-sink-flushometer-valve-public', label: 'Clinical sink, flushometer valve',
    occupancy: 'public', connection: 'cold', hasFlushometerValve: true, ipcSizeIn: 0.75,
    upc: [8, 0, 8], upcSizeIn: 1, pressureRowId: 'water-closet-siphonic-flushometer-valve',
    flowGpm: null },
  { id: 'combination-fixture-private', label: 'Combination fixture', occupancy: 'private',
    connection: 'both', ipc: [2.25, 2.25, 3], ipcSizeIn: 0.5, pressureRowId: 'combination-fixture' },
  { id: 'dental-unit-public', label: 'Dental unit', occupancy: 'public', connection: 'cold',
    upc: [1, 0, 1], upcSizeIn: 0.5 },
  { id: 'dishwasher-public', label: 'Dishwasher, domestic', occupancy: 'public', connection: 'hot',
    ipcSizeIn: 0.5, upc: [0, 1.5, 1.5], upcSizeIn: 0.5, pressureRowId: 'dishwasher-residential' },
  { id: 'drinking-fountain-private', label: 'Drinking fountain', occupancy: 'private',
    connection: 'cold', ipcSizeIn: 0.375, upc: [0.5, 0, 0.5], upcSizeIn: 0.5,
    pressureRowId: 'drinking-fountain' },
  { id: 'drinking-fountain-public', label: 'Drinking fountain', occupancy: 'public',
    connection: 'cold', ipc: [0.25, 0, 0.25], ipcSizeIn: 0.375, upc: [0.5, 0, 0.5], upcSizeIn: 0.5,
    pressureRowId: 'drinking-fountain' },
  { id: 'drinking-fountain-assembly', label: 'Drinking fountain', occupancy: 'assembly',
    connection: 'cold', ipc: [0.25, 0, 0.25], ipcSizeIn: 0.375, upc: [0.75, 0, 0.75],
    upcSizeIn: 0.5, pressureRowId: 'drinking-fountain' },
  { id: 'kitchen-sink-public', label: 'Kitchen sink', occupancy: 'public', connection: 'both',
    ipc: [3, 3, 4], ipcSizeIn: 0.5, upc: [1.125, 1.125, 1.5], upcSizeIn: 0.5,
    pressureRowId: 'sink-residential', flowGpm: null },
  { id: 'laundry-sink-public', label: 'Laundry sink', occupancy: 'public', connection: 'both',
    ipcSizeIn: 0.5, upc: [1.125, 1.125, 1.5], upcSizeIn: 0.5, pressureRowId: 'laundry-tray' },
  { id: 'lavatory-public', label: 'Lavatory', occupancy: 'public', connection: 'both',
    ipc: [1.5, 1.5, 2], ipcSizeIn: 0.375, upc: [0.75, 0.75, 1], upcSizeIn: 0.5,
    pressureRowId: 'lavatory-public' },
  { id: 'lawn-sprinkler', label: 'Lawn sprinkler head', occupancy: 'any', connection: 'cold',
    upc: [1, 0, 1] },
  { id: 'mobile-home-private', label: 'Mobile home', occupancy: 'private', connection: 'cold',
    upc: [12, 0, 12], pressureRowId: 'bathtub-balanced', flowGpm: null },
  { id: 'service-sink-private', label: 'Service sink', occupancy: 'private', connection: 'both',
    ipcSizeIn: 0.5, upc: [1.125, 1.125, 1.5], upcSizeIn: 0.5, pressureRowId: 'sink-service' },
  { id: 'service-sink-public', label: 'Service sink', occupancy: 'public', connection: 'both',
    ipc: [2.25, 2.25, 3], ipcSizeIn: 0.5, upc: [2.25, 2.25, 3], upcSizeIn: 0.5,
    pressureRowId: 'sink-service' },
  { id: 'shower-head-public', label: 'Shower head', occupancy: 'public', connection: 'both',
    ipc: [3, 3, 4], ipcSizeIn: 0.5, upc: [1.5, 1.5, 2], upcSizeIn: 0.5,
    pressureRowId: 'shower-balanced' },
  { id: 'urinal-1-in-flushometer-valve-public', label: 'Urinal, 1 in flushometer valve',
    occupancy: 'public', connection: 'cold', hasFlushometerValve: true, ipc: [10, 0, 10],
    ipcSizeIn: 0.75, pressureRowId: 'urinal-valve' },
  { id: 'urinal-3-4-in-flushometer-valve-public', label: 'Urinal, 3/4 in flushometer valve',
    occupancy: 'public', connection: 'cold', hasFlushometerValve: true, ipc: [5, 0, 5],
    ipcSizeIn: 0.75, pressureRowId: 'urinal-valve' },
  { id: 'urinal-flush-tank-private', label: 'Urinal, flush tank', occupancy: 'private',
    connection: 'cold', ipcSizeIn: 0.5, upc: [2, 0, 2], upcSizeIn: 0.5 },
  { id: 'urinal-flush-tank-public', label: 'Urinal, flush tank', occupancy: 'public',
    connection: 'cold', ipc: [3, 0, 3], ipcSizeIn: 0.5, upc: [2, 0, 2], upcSizeIn: 0.5 },
  { id: 'urinal-flush-tank-assembly', label: 'Urinal, flush tank', occupancy: 'assembly',
    connection: 'cold', ipc: [3, 0, 3], ipcSizeIn: 0.5, upc: [3, 0, 3], upcSizeIn: 0.5 },
  { id: 'urinal-nonwater', label: 'Urinal, nonwater with drain cleansing', occupancy: 'any',
    connection: 'cold', upc: [1, 0, 1], upcSizeIn: 0.5 },
  { id: 'wash-fountain-public', label: 'Wash fountain, circular spray', occupancy: 'public',
    connection: 'both', upc: [3, 3, 4], upcSizeIn: 0.75 },
  { id: 'washing-machine-8-lb-public', label: 'Washing machine (8 lb)', occupancy: 'public',
    connection: 'both', ipc: [2.25, 2.25, 3], upc: [3, 3, 4], upcSizeIn: 0.5,
    pressureRowId: 'laundry-tray', flowGpm: 3.5 },
  { id: 'washing-machine-15-lb-public', label: 'Washing machine (15 lb)', occupancy: 'public',
    connection: 'both', ipc: [3, 3, 4], upc: [3, 3, 4], upcSizeIn: 0.5,
    pressureRowId: 'laundry-tray', flowGpm: 3.5 },
  { id: 'washup-sink-public', label: 'Washup sink, each set of faucets', occupancy: 'public',
    connection: 'both', upc: [1.5, 1.5, 2], upcSizeIn: 0.5, pressureRowId: 'sink-residential',
    flowGpm: null },
  { id: 'water-closet-flush-tank-public', label: 'Water closet, flush tank', occupancy: 'public',
    connection: 'cold', ipc: [5, 0, 5], ipcSizeIn: 0.375, upc: [2.5, 0, 2.5], upcSizeIn: 0.5,
    pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'water-closet-flush-tank-assembly', label: 'Water closet, flush tank',
    occupancy: 'assembly', connection: 'cold', ipc: [5, 0, 5], ipcSizeIn: 0.375, upc: [3.5, 0, 3.5],
    upcSizeIn: 0.5, pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'water-closet-high-volume-tank-private', label: 'Water closet, tank over 1.6 gal',
    occupancy: 'private', connection: 'cold', ipc: [2.2, 0, 2.2], ipcSizeIn: 0.375, upc: [3, 0, 3],
    upcSizeIn: 0.5, pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'water-closet-high-volume-tank-public', label: 'Water closet, tank over 1.6 gal',
    occupancy: 'public', connection: 'cold', ipc: [5, 0, 5], ipcSizeIn: 0.375, upc: [5.5, 0, 5.5],
    upcSizeIn: 0.5, pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'water-closet-high-volume-tank-assembly', label: 'Water closet, tank over 1.6 gal',
    occupancy: 'assembly', connection: 'cold', ipc: [5, 0, 5], ipcSizeIn: 0.375, upc: [7, 0, 7],
    upcSizeIn: 0.5, pressureRowId: 'water-closet-tank-close-coupled' },
  { id: 'water-closet-flushometer-tank', label: 'Water closet, flushometer tank', occupancy: 'any',
    connection: 'cold', ipc: [2, 0, 2], ipcSizeIn: 0.375, upc: [2.5, 0, 2.5], upcSizeIn: 0.5,
    pressureRowId: 'water-closet-flushometer-tank' },
  { id: 'water-closet-flushometer-tank-assembly', label: 'Water closet, flushometer tank',
    occupancy: 'assembly', connection: 'cold', ipc: [2, 0, 2], ipcSizeIn: 0.375, upc: [3.5, 0, 3.5],
    upcSizeIn: 0.5, pressureRowId: 'water-closet-flushometer-tank' },
  { id: 'water-closet-flushometer-valve-private', label: 'Water closet, flushometer valve',
    occupancy: 'private', connection: 'cold', hasFlushometerValve: true, ipc: [6, 0, 6],
    ipcSizeIn: 1, pressureRowId: 'water-closet-siphonic-flushometer-valve' },
  { id: 'water-closet-flushometer-valve-public', label: 'Water closet, flushometer valve',
    occupancy: 'public', connection: 'cold', hasFlushometerValve: true, ipc: [10, 0, 10],
    ipcSizeIn: 1, pressureRowId: 'water-closet-siphonic-flushometer-valve' },
];
