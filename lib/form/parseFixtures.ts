import { FIXTURES } from '../catalog/fixtures';
import {
  calculateFixtureDemand,
  MAX_FIXTURE_UNITS,
  sumFixtureUnits,
  type FixtureDemand,
  type FixtureLoad,
} from '../hydraulics/demand';
import { formatTrimmed } from '../units/formatNumber';
import type { DecimalSeparator } from '../units/parseNumber';
import { FieldReader, type ParseResult } from './fieldReader';
import type { FixturesFormValues } from './formValues';
import { RANGES } from './limits';

const FIXTURE_IDS = FIXTURES.map((fixture) => fixture.id);

/** Error paths are relative to `fixtures`. The path `total` belongs to no single field. */
export function parseFixtures(
  fixtures: FixturesFormValues,
  decimalSeparator: DecimalSeparator,
): ParseResult<FixtureDemand> {
  const reader = new FieldReader(decimalSeparator);
  const load: FixtureLoad = {
    fixtureCounts: reader.readCounts('counts', FIXTURE_IDS, fixtures.counts, RANGES.fixtureCount),
    supplyKind: fixtures.supplyKind,
    extraFixtureUnits:
      reader.readOptional('extraUnits', fixtures.extraUnits, RANGES.fixtureUnits) ?? 0,
    hasExtraFlushometers: fixtures.hasExtraFlushometers,
    continuousFlowGpm:
      reader.readOptional('continuousFlow', fixtures.continuousFlow, RANGES.continuousFlow) ?? 0,
  };

  const fixtureUnits = sumFixtureUnits(load);
  if (fixtureUnits > MAX_FIXTURE_UNITS) {
    reader.addError(
      'total',
      `${formatTrimmed(fixtureUnits)} fixture units is past the end of the code’s table, which stops at ${formatTrimmed(MAX_FIXTURE_UNITS)}.`,
    );
  }
  return reader.finish(() => calculateFixtureDemand(load));
}
