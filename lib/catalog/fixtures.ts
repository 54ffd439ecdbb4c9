export type Occupancy = 'private' | 'public';
export type SupplyKind = 'cold' | 'hot' | 'total';

export interface Fixture {
  id: string;
  label: string;
  occupancy: Occupancy | 'any';
  hasFlushometerValve?: true;
  /** Water supply fixture units. The total is not the sum of cold and hot. */
  units: Record<SupplyKind, number>;
}

/** IPC Table E103.3(2). Its office, hotel and restaurant occupancies are listed as public. */
// prettier-ignore
export const FIXTURES: readonly Fixture[] = [
  {
    id: 'bathroom-group-flush-tank-private',
    label: 'Bathroom group, flush tank', occupancy: 'private',
    units: { cold: 2.7, hot: 1.5, total: 3.6 },
  },
  {
    id: 'bathroom-group-flushometer-valve-private',
    label: 'Bathroom group, flushometer valve', occupancy: 'private',
    units: { cold: 6, hot: 3, total: 8 }, hasFlushometerValve: true,
  },
  {
    id: 'bathtub-private',
    label: 'Bathtub', occupancy: 'private',
    units: { cold: 1, hot: 1, total: 1.4 },
  },
  {
    id: 'bathtub-public',
    label: 'Bathtub', occupancy: 'public',
    units: { cold: 3, hot: 3, total: 4 },
  },
  {
    id: 'bidet-private',
    label: 'Bidet', occupancy: 'private',
    units: { cold: 1.5, hot: 1.5, total: 2 },
  },
  {
    id: 'combination-fixture-private',
    label: 'Combination fixture', occupancy: 'private',
    units: { cold: 2.25, hot: 2.25, total: 3 },
  },
  {
    id: 'dishwasher-private',
    label: 'Dishwasher', occupancy: 'private',
    units: { cold: 0, hot: 1.4, total: 1.4 },
  },
  {
    id: 'drinking-fountain-public',
    label: 'Drinking fountain', occupancy: 'public',
    units: { cold: 0.25, hot: 0, total: 0.25 },
  },
  {
    id: 'kitchen-sink-private',
    label: 'Kitchen sink', occupancy: 'private',
    units: { cold: 1, hot: 1, total: 1.4 },
  },
  {
    id: 'kitchen-sink-public',
    label: 'Kitchen sink', occupancy: 'public',
    units: { cold: 3, hot: 3, total: 4 },
  },
  {
    id: 'laundry-trays-1-to-3-private',
    label: 'Laundry trays (1 to 3)', occupancy: 'private',
    units: { cold: 1, hot: 1, total: 1.4 },
  },
  {
    id: 'lavatory-private',
    label: 'Lavatory', occupancy: 'private',
    units: { cold: 0.5, hot: 0.5, total: 0.7 },
  },
  {
    id: 'lavatory-public',
    label: 'Lavatory', occupancy: 'public',
    units: { cold: 1.5, hot: 1.5, total: 2 },
  },
  {
    id: 'service-sink-public',
    label: 'Service sink', occupancy: 'public',
    units: { cold: 2.25, hot: 2.25, total: 3 },
  },
  {
    id: 'shower-head-private',
    label: 'Shower head', occupancy: 'private',
    units: { cold: 1, hot: 1, total: 1.4 },
  },
  {
    id: 'shower-head-public',
    label: 'Shower head', occupancy: 'public',
    units: { cold: 3, hot: 3, total: 4 },
  },
  {
    id: 'urinal-1-in-flushometer-valve-public',
    label: 'Urinal, 1 in flushometer valve', occupancy: 'public',
    units: { cold: 10, hot: 0, total: 10 }, hasFlushometerValve: true,
  },
  {
    id: 'urinal-3-4-in-flushometer-valve-public',
    label: 'Urinal, 3/4 in flushometer valve', occupancy: 'public',
    units: { cold: 5, hot: 0, total: 5 }, hasFlushometerValve: true,
  },
  {
    id: 'urinal-flush-tank-public',
    label: 'Urinal, flush tank', occupancy: 'public',
    units: { cold: 3, hot: 0, total: 3 },
  },
  {
    id: 'washing-machine-8-lb-private',
    label: 'Washing machine (8 lb)', occupancy: 'private',
    units: { cold: 1, hot: 1, total: 1.4 },
  },
  {
    id: 'washing-machine-8-lb-public',
    label: 'Washing machine (8 lb)', occupancy: 'public',
    units: { cold: 2.25, hot: 2.25, total: 3 },
  },
  {
    id: 'washing-machine-15-lb-public',
    label: 'Washing machine (15 lb)', occupancy: 'public',
    units: { cold: 3, hot: 3, total: 4 },
  },
  {
    id: 'water-closet-flushometer-valve-private',
    label: 'Water closet, flushometer valve', occupancy: 'private',
    units: { cold: 6, hot: 0, total: 6 }, hasFlushometerValve: true,
  },
  {
    id: 'water-closet-flush-tank-private',
    label: 'Water closet, flush tank', occupancy: 'private',
    units: { cold: 2.2, hot: 0, total: 2.2 },
  },
  {
    id: 'water-closet-flushometer-valve-public',
    label: 'Water closet, flushometer valve', occupancy: 'public',
    units: { cold: 10, hot: 0, total: 10 }, hasFlushometerValve: true,
  },
  {
    id: 'water-closet-flush-tank-public',
    label: 'Water closet, flush tank', occupancy: 'public',
    units: { cold: 5, hot: 0, total: 5 },
  },
  {
    id: 'water-closet-flushometer-tank',
    label: 'Water closet, flushometer tank', occupancy: 'any',
    units: { cold: 2, hot: 0, total: 2 },
  },
];
