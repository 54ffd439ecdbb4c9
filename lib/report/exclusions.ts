import type { Phrase } from '../units/phrase';
import type { ReportSource } from './model';
import { listPresent } from './rows';
import { indexSystem, type IndexedPipe } from './systemIndex';
import { joinNames } from './text';

/** What the figures leave out, given what was entered. */
export function listExclusions({ result }: ReportSource): Phrase[] {
  const pipes = [...indexSystem(result).pipes.values()];
  const { source, devices } = result.input;

  /** `text` if any pipe matches, with their names unless all do. */
  function describeForPipes(
    text: string,
    isAffected: (pipe: IndexedPipe) => boolean,
  ): string | false {
    const names = pipes.filter(isAffected).map((pipe) => pipe.reference);
    if (names.length === pipes.length) return text;
    return names.length > 0 && `${text} (${joinNames(names)})`;
  }

  const hasEnteredWall = pipes.some(
    ({ input, result: { sizeId } }) =>
      input.cValue !== null || input.roughnessMm !== null || sizeId === null,
  );
  return listPresent([
    describeForPipes('Fittings and valves', (pipe) => pipe.result.equivalentLengthFt === 0),
    source.kind !== 'loop' &&
      pipes.every(({ input }) => input.riseFt === 0) &&
      'Rise or drop along the run',
    devices.every(({ kind }) => kind !== 'loss') &&
      (source.kind === 'main'
        ? 'Meter, backflow preventer and other devices'
        : 'Filters and other devices'),
    result.status.uncheckedIds.includes('outlet-pressure') &&
      'A check of the supply against what the fixture needs',
    describeForPipes('The opening pressure of a spring check valve', ({ input }) =>
      Boolean(input.fittingCounts['lift-check-valve']),
    ),
    describeForPipes(
      'Any difference between trade size and actual bore',
      (pipe) => pipe.result.sizeId !== null && pipe.input.pipeTypeId === null,
    ),
    hasEnteredWall
      ? 'Scale and corrosion beyond the entered values'
      : 'Scale and corrosion: bores are for new pipe',
    pipes.some((pipe) => pipe.result.method === 'hw') &&
      'The effect of water temperature on friction',
    'Water hammer and other surges',
  ]);
}
