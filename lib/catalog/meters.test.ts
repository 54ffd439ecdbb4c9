import { readCsvColumns } from '../../test/support/csv';
import { METERS } from './meters';

it('matches the meters', () => {
  expect(METERS.map((meter) => [meter.sizeIn, meter.maxFlowGpm, meter.lossAtMaxFlowPsi])).toEqual(
    readCsvColumns('meters.csv', ['meter_size_in', 'maximum_flow_gpm', 'loss_at_maximum_flow_psi']),
  );
});
