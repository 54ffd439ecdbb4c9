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

/** The cells of the named columns, for each row of a file in test/fixtures. */
export function readCsvColumns(fileName: string, columnNames: readonly string[]): unknown[][] {
  return readCsvFixture<Record<string, unknown>>(fileName).map((row) =>
    columnNames.map((name) => row[name]),
  );
}

/** Each row as one string, sorted, for comparing tables whose row order differs. */
export function sortRows(rows: unknown[][]): string[] {
  return rows.map((row) => row.join(' | ')).sort();
}
