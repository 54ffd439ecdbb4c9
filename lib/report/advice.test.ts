import { createRunSource, formatLines, formatText } from '../../test/support/reportQueries';
import { buildLongestPipeReport, buildMaxFlowReport } from './advice';
import type { AdviceReport } from './model';

function listTexts(report: AdviceReport | null): string[] {
  return report ? [...formatLines([report.row]), formatText(report.text)] : [];
}

describe('most flow', () => {
  it('is the flow at the velocity limit, rounded down', () => {
    // 8 × 0.785² ÷ 0.4085 = 12.068
    expect(listTexts(buildMaxFlowReport(createRunSource()))).toEqual([
      'Most flow: 12.06 GPM',
      'Limited by velocity, at 8 ft/s.',
    ]);
  });

  it('is the flow that uses up the pressure', () => {
    // 10 × (10 ÷ 11.07)^(1 / 1.852) = 9.466
    const source = createRunSource([{}], { lowestPsi: 30, requiredPsi: 20 });
    expect(listTexts(buildMaxFlowReport(source))).toEqual([
      'Most flow: 9.46 GPM',
      'Limited by the supply pressure.',
    ]);
  });

  it('is labeled apart from a delivered flow', () => {
    const source = createRunSource([{ sizeId: '1/2', lengthFt: 25, flowGpm: null }], {
      lowestPsi: 50,
      flowGoal: 'open-outlet',
    });
    expect(listTexts(buildMaxFlowReport(source))).toEqual([
      'Most flow within limits: 5.81 GPM',
      expect.stringContaining('not the flow that the pipe delivers'),
    ]);
  });
});

describe('longest pipe', () => {
  it('is the length whose friction equals the available pressure', () => {
    // 100 × 20 ÷ 11.070 = 180.67
    const source = createRunSource([{}], { lowestPsi: 40, requiredPsi: 20 });
    expect(listTexts(buildLongestPipeReport(source))[0]).toBe('Longest pipe: 180.6 ft');
  });

  it('is none when the supply is below the required pressure', () => {
    const source = createRunSource([{}], { lowestPsi: 10, requiredPsi: 20 });
    expect(listTexts(buildLongestPipeReport(source))[0]).toBe('Longest pipe: None');
  });

  it('is null without pressures', () => {
    expect(buildLongestPipeReport(createRunSource())).toBeNull();
  });
});
