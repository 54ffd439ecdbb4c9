import { formatText } from '../../../test/support/reportQueries';
import { createPump, solveRun } from '../../../test/support/systemBuilders';
import { indexSystem } from '../systemIndex';
import { listNotices } from './notices';

it('does not call the end of a fitted curve one of the points that were entered', () => {
  const curve = [
    { flowGpm: 0, headFt: 380 },
    { flowGpm: 10, headFt: 275 },
    { flowGpm: 14, headFt: 174 },
  ];
  const result = solveRun([{ flowGpm: 25 }], { lowestPsi: 40, devices: [createPump({ curve })] });
  const notice = listNotices(indexSystem(result)).find(({ id }) => id === 'pump-above-curve');
  expect(formatText(notice?.body)).toContain('past the end of its curve, at 19.01 GPM');
});
