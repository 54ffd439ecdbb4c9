import type { CheckId, Finding } from '../findings';
import type { SystemResult } from '../result';

export const PRESSURE_CHECK_IDS: readonly CheckId[] = ['outlet-pressure', 'junction-pressure'];

/**
 * The findings that a proposal may not have: every failure and every velocity warning. In check
 * order, worst first. `checkIds` restricts them to those checks.
 */
export function listBlockingFindings(
  { checks }: SystemResult,
  checkIds?: readonly CheckId[],
): Finding[] {
  return checks
    .filter(({ id }) => checkIds?.includes(id) ?? true)
    .flatMap(({ id, findings }) =>
      findings.filter(({ level }) => level === 'fail' || (level === 'warn' && id === 'velocity')),
    );
}

export function meetsSizingRules(result: SystemResult): boolean {
  return listBlockingFindings(result).length === 0;
}

export function collectPipeIds(findings: readonly Finding[]): Set<string | null> {
  return new Set(findings.map(({ pipeId }) => pipeId));
}
