export interface FixturePressure {
  id: string;
  label: string;
  /** Completes the phrase "Needed for …". */
  noun: string;
  flowGpm: number;
  pressurePsi: number;
}

/** IPC Table 604.3: flow rate and flow pressure required at the fixture supply outlet. */
// prettier-ignore
export const FIXTURE_PRESSURES: readonly FixturePressure[] = [
  {
    id: 'bathtub-balanced', label: 'Bathtub, pressure-balanced or thermostatic valve',
    noun: 'a bathtub', flowGpm: 4, pressurePsi: 20,
  },
  {
    id: 'bidet-thermostatic-valve', label: 'Bidet, thermostatic valve',
    noun: 'a bidet', flowGpm: 2, pressurePsi: 20,
  },
  {
    id: 'combination-fixture', label: 'Combination fixture',
    noun: 'a combination fixture', flowGpm: 4, pressurePsi: 8,
  },
  {
    id: 'dishwasher-residential', label: 'Dishwasher, residential',
    noun: 'a dishwasher', flowGpm: 2.75, pressurePsi: 8,
  },
  {
    id: 'drinking-fountain', label: 'Drinking fountain',
    noun: 'a drinking fountain', flowGpm: 0.75, pressurePsi: 8,
  },
  {
    id: 'laundry-tray', label: 'Laundry tray',
    noun: 'a laundry tray', flowGpm: 4, pressurePsi: 8,
  },
  {
    id: 'lavatory-private', label: 'Lavatory, private',
    noun: 'a lavatory', flowGpm: 0.8, pressurePsi: 8,
  },
  {
    id: 'lavatory-private-mixing-valve', label: 'Lavatory, private, mixing valve',
    noun: 'a lavatory', flowGpm: 0.8, pressurePsi: 8,
  },
  {
    id: 'lavatory-public', label: 'Lavatory, public',
    noun: 'a lavatory', flowGpm: 0.4, pressurePsi: 8,
  },
  {
    id: 'shower', label: 'Shower',
    noun: 'a shower', flowGpm: 2.5, pressurePsi: 8,
  },
  {
    id: 'shower-balanced', label: 'Shower, pressure-balanced or thermostatic valve',
    noun: 'a shower', flowGpm: 2.5, pressurePsi: 20,
  },
  {
    id: 'sillcock-hose-bibb', label: 'Sillcock, hose bibb',
    noun: 'a hose bibb', flowGpm: 5, pressurePsi: 8,
  },
  {
    id: 'sink-residential', label: 'Sink, residential',
    noun: 'a sink', flowGpm: 1.75, pressurePsi: 8,
  },
  {
    id: 'sink-service', label: 'Sink, service',
    noun: 'a sink', flowGpm: 3, pressurePsi: 8,
  },
  {
    id: 'urinal-valve', label: 'Urinal, valve',
    noun: 'a urinal', flowGpm: 12, pressurePsi: 25,
  },
  {
    id: 'water-closet-blowout-flushometer-valve', label: 'Water closet, blowout, flushometer valve',
    noun: 'a water closet', flowGpm: 25, pressurePsi: 45,
  },
  {
    id: 'water-closet-flushometer-tank', label: 'Water closet, flushometer tank',
    noun: 'a water closet', flowGpm: 1.6, pressurePsi: 20,
  },
  {
    id: 'water-closet-siphonic-flushometer-valve', label: 'Water closet, siphonic, flushometer valve',
    noun: 'a water closet', flowGpm: 25, pressurePsi: 35,
  },
  {
    id: 'water-closet-tank-close-coupled', label: 'Water closet, tank, close coupled',
    noun: 'a water closet', flowGpm: 3, pressurePsi: 20,
  },
  {
    id: 'water-closet-tank-one-piece', label: 'Water closet, tank, one piece',
    noun: 'a water closet', flowGpm: 6, pressurePsi: 20,
  },
];

export function findFixturePressure(id: string | null): FixturePressure | undefined {
  return FIXTURE_PRESSURES.find((fixture) => fixture.id === id);
}
