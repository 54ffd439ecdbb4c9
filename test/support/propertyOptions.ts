/** Every property test uses these, so that a failure can be reproduced. */
export const PROPERTY_OPTIONS = { seed: 1852, numRuns: 300 };
