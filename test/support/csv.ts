import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

export function readFixtureText(fileName: string): string {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

/** The rows of a file in test/fixtures, by column name. Numeric cells become numbers, empty ones null. */
export function readCsvFixture<Row>(fileName: string): Row[] {
  return parse<Row>(readFixtureText(fileName), {
    columns: true,
    cast: (cell) => {
      if (cell === '') return null;
      return Number.isNaN(Number(cell)) ? cell : Number(cell);
    },
  });
}
