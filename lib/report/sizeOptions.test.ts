import { formatText } from '../../test/support/reportQueries';
import { createPump, solveRun, type RunOptions } from '../../test/support/systemBuilders';
import { listSizeOptions } from '../hydraulics/sizing/sizeOptions';
import { describeSizeOption } from './sizeOptions';

function describeOneInchOption(options: RunOptions): string[] {
  return listSizeOptions(solveRun([{}], options), 'pipe')
    .filter(({ sizeId }) => sizeId === '1')
    .map((option) => describeSizeOption(option, 'pipe'))
    .flatMap(({ label, velocity, figureLabel, figure }) => [label, velocity, figureLabel, figure])
    .map((text) => formatText(text));
}

it('gives the velocity and the loss of another size', () => {
  expect(describeOneInchOption({})).toEqual(['1″', '3.89 ft/s', 'Pressure loss', '3.02 psi']);
});

it('gives the head of a pump that sizes itself', () => {
  // (40 + 3.02 − 30) ÷ 0.4331
  const options = { lowestPsi: 30, requiredPsi: 40, devices: [createPump()] };
  expect(describeOneInchOption(options).slice(2)).toEqual(['Pump head', '30.1 ft']);
});
