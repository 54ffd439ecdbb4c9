import type { ErrorName, FieldError } from '../../lib/calculation/fieldReader';
import type { Finding } from '../../lib/hydraulics/findings';
import type { ConnectionResult, SystemResult } from '../../lib/hydraulics/result';
import type { StatusReport } from '../../lib/report/model';
import { createFlag } from '../../lib/report/pipeReports';

export type PipeStatus = Pick<StatusReport, 'tone' | 'label'>;

const ERROR_NOUNS: Partial<Record<ErrorName, string>> = {
  name: 'name',
  flow: 'flow',
  diameter: 'size',
  length: 'length',
  rise: 'rise',
  loss: 'loss',
};

/** What is wrong with, or else missing from, one pipe with its devices and outlets. */
export function describePipeErrors(errors: readonly FieldError[]): PipeStatus | null {
  const invalidError = errors.find(({ isMissing }) => !isMissing);
  if (invalidError)
    return { tone: 'danger', label: `Check ${ERROR_NOUNS[invalidError.name] ?? 'entry'}` };
  const [firstError] = errors;
  if (!firstError) return null;
  const subject =
    errors.length === 1 ? (ERROR_NOUNS[firstError.name] ?? 'a value') : `${errors.length} values`;
  return { tone: 'warning', label: `Needs ${subject}` };
}

/** The worst of a pipe's `findings`. Without one, a pipe passes only if its outlets were checked. */
export function getPipeStatus(
  findings: readonly Finding[],
  connections: readonly ConnectionResult[],
): PipeStatus | null {
  const flag = createFlag(
    findings.find(({ level }) => level === 'fail') ??
      findings.find(({ level }) => level === 'warn'),
  );
  const isMet = connections.length > 0 && connections.every(({ marginPsi }) => marginPsi !== null);
  return flag ?? (isMet ? { tone: 'success', label: 'Met' } : null);
}

export function findPipeStatus(result: SystemResult, pipeId: string): PipeStatus | null {
  return getPipeStatus(
    result.checks.flatMap(({ findings }) =>
      findings.filter((finding) => finding.pipeId === pipeId),
    ),
    result.connections.filter((connection) => connection.pipeId === pipeId),
  );
}
