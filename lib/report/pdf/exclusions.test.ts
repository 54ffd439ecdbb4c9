import { createSavedCalculation, createSegment } from '../../../test/support/builders';
import { sizeBoosterPump } from '../../equipment/boosterPump';
import type { CalculationInput, SegmentInput } from '../../hydraulics/types';
import { listExclusions } from './exclusions';

function listForInput(input: Partial<CalculationInput>): string[] {
  return listExclusions(createSavedCalculation({}, input));
}

function createPipeInput(...segments: Partial<SegmentInput>[]): Partial<CalculationInput> {
  return { segments: segments.map((segment) => createSegment(segment)) };
}

describe('listExclusions', () => {
  it.each<[string, Partial<CalculationInput>]>([
    ['Fittings and valves', createPipeInput({ fittingCounts: { 'elbow-90': 1 } })],
    ['Rise or drop along the run', createPipeInput({ elevationRiseFt: -5 })],
    ['Scale and corrosion: bores are for new pipe', createPipeInput({ cValue: 80 })],
    ['The effect of water temperature on friction', { method: 'dw' }],
    [
      'Meter, backflow preventer and other devices',
      { deviceLosses: [{ name: 'Meter', pressureLossPsi: 6, unit: 'psi' }] },
    ],
    [
      'A check of the supply against what the fixture needs',
      { supplyPressurePsi: 60, requiredPressurePsi: 20 },
    ],
  ])('lists "%s" until the input accounts for it', (exclusion, input) => {
    expect(listForInput({})).toContain(exclusion);
    expect(listForInput(input)).not.toContain(exclusion);
  });

  it.each<[string, Partial<SegmentInput>]>([
    ['The opening pressure of a spring check valve', { fittingCounts: { 'lift-check-valve': 1 } }],
    ['Any difference between trade size and actual bore', { materialId: 'cast-iron' }],
  ])('lists "%s" only where it applies', (exclusion, segment) => {
    expect(listForInput({})).not.toContain(exclusion);
    expect(listForInput(createPipeInput(segment))).toContain(exclusion);
  });

  it('names the pipes without fittings when others have them', () => {
    expect(listForInput(createPipeInput({}, { extraLengthFt: 4 }, {}))).toContain(
      'Fittings and valves (pipes 1 and 3)',
    );
  });

  it('says that the pressures are without the sized equipment', () => {
    const record = createSavedCalculation();
    const pump = sizeBoosterPump(record, {
      supplyPressurePsi: 0,
      requiredPressurePsi: 20,
      efficiencyPercent: 60,
    });
    expect(listExclusions({ ...record, equipment: { pump, entries: {} } })).toContain(
      'The effect of the equipment sized in this report',
    );
  });
});
