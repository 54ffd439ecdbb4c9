/** For each row of a reference file, in order, the ids of the fixtures that take it. */
export type IdsByRow = string[];

// prettier-ignore
export const IPC_UNIT_IDS: IdsByRow = [
  'bathroom-group-flush-tank-private', 'bathroom-group-flushometer-valve-private',
  'bathtub-private bathtub-no-shower-private', 'bathtub-public', 'bidet-private',
  'combination-fixture-private', 'dishwasher-private',
  'drinking-fountain-public drinking-fountain-assembly', 'kitchen-sink-private',
  'kitchen-sink-public', 'laundry-trays-1-to-3-private', 'lavatory-private', 'lavatory-public',
  'service-sink-public', 'shower-head-private', 'shower-head-public',
  'urinal-1-in-flushometer-valve-public', 'urinal-3-4-in-flushometer-valve-public',
  'urinal-flush-tank-public urinal-flush-tank-assembly', 'washing-machine-8-lb-private',
  'washing-machine-8-lb-public', 'washing-machine-15-lb-public',
  'water-closet-flushometer-valve-private',
  'water-closet-flush-tank-private water-closet-high-volume-tank-private',
  'water-closet-flushometer-valve-public',
  'water-closet-flush-tank-public water-closet-flush-tank-assembly water-closet-high-volume-tank-public water-closet-high-volume-tank-assembly',
  'water-closet-flushometer-tank water-closet-flushometer-tank-assembly',
];

// prettier-ignore
export const UPC_IDS: IdsByRow = [
  'bathtub-private bathtub-no-shower-private', 'bathtub-public', 'bathtub-3-4-in-fill-valve',
  'bathtub-3-4-in-fill-valve', 'bidet-private', 'washing-machine-8-lb-private',
  'washing-machine-8-lb-public washing-machine-15-lb-public', 'dental-unit-public',
  'dishwasher-private', 'dishwasher-public', 'drinking-fountain-private',
  'drinking-fountain-public', 'drinking-fountain-assembly', 'hose-bibb', 'hose-bibb', '', '',
  'lavatory-private', 'lavatory-public', 'lavatory-public', 'lawn-sprinkler', 'lawn-sprinkler',
  'mobile-home-private', 'bar-sink-private', 'bar-sink-public', 'clinical-sink-faucet-public',
  'clinical-sink-flushometer-valve-public', 'kitchen-sink-private', 'kitchen-sink-public',
  'laundry-trays-1-to-3-private', 'laundry-sink-public', 'service-sink-private',
  'service-sink-public', 'washup-sink-public', 'shower-head-private', 'shower-head-public',
  'urinal-flush-tank-private', 'urinal-flush-tank-public', 'urinal-flush-tank-assembly',
  'urinal-nonwater', 'urinal-nonwater', 'urinal-nonwater', 'wash-fountain-public',
  'water-closet-flush-tank-private', 'water-closet-flush-tank-public',
  'water-closet-flush-tank-assembly', 'water-closet-flushometer-tank',
  'water-closet-flushometer-tank', 'water-closet-flushometer-tank-assembly',
  'water-closet-high-volume-tank-private', 'water-closet-high-volume-tank-public',
  'water-closet-high-volume-tank-assembly',
];

// prettier-ignore
export const IAPMO_IDS: IdsByRow = [
  'bathtub-no-shower-private', 'bidet-private', 'bathtub-private', 'lavatory-private',
  'shower-head-private', 'water-closet-flush-tank-private', 'dishwasher-private',
  'kitchen-sink-private', 'washing-machine-8-lb-private', 'laundry-trays-1-to-3-private',
  'bar-sink-private',
];

/** The fixtures that take each row of IPC Table 604.3, by a pattern of their ids. */
export const PRESSURE_ROW_PATTERNS: Record<string, RegExp> = {
  'Bathtub, pressure-balanced or thermostatic valve': /^bathtub-(?!3-4)/,
  'Bidet, thermostatic valve': /^bidet/,
  'Combination fixture': /^combination/,
  'Dishwasher, residential': /^dishwasher/,
  'Drinking fountain': /^drinking/,
  'Laundry tray': /^laundry/,
  'Lavatory, private': /^lavatory-private/,
  'Lavatory, public': /^lavatory-public/,
  'Shower, pressure-balanced or thermostatic valve': /^shower/,
  'Sillcock, hose bibb': /^hose-bibb/,
  'Sink, residential': /^kitchen-sink-private/,
  'Sink, service': /^service-sink/,
  'Urinal, valve': /^urinal.*valve/,
  'Water closet, flushometer tank': /^water-closet-flushometer-tank/,
  'Water closet, siphonic, flushometer valve': /^water-closet-flushometer-valve/,
  'Water closet, tank, close coupled': /^water-closet-(flush|high-volume)-tank/,
};

/** The fixtures that take each row of IPC Table 604.5. */
export const SIZE_ROW_PATTERNS: Record<string, RegExp> = {
  Bathtub: /^bathtub-(?!3-4)/,
  Bidet: /^bidet/,
  'Combination sink and tray': /^combination/,
  'Dishwasher (domestic)': /^dishwasher/,
  'Drinking fountain': /^drinking/,
  'Hose bibb': /^hose-bibb/,
  'Kitchen sink': /^kitchen-sink/,
  'Laundry trays (1 to 3)': /^laundry/,
  Lavatory: /^lavatory/,
  'Shower (single head)': /^shower/,
  'Sink (flushing rim)': /^clinical-sink-flushometer/,
  'Service sink': /^service-sink/,
  'Urinal (flush tank)': /^urinal-flush-tank/,
  'Urinal (flushometer valve)': /^urinal.*valve/,
  'Water closet (flush tank)': /^water-closet-(flush|high-volume)-tank/,
  'Water closet (flushometer valve)': /^water-closet-flushometer-valve/,
  'Water closet (flushometer tank)': /^water-closet-flushometer-tank/,
};
