import type { ErrorName, FieldError } from '../../lib/calculation/fieldReader';
import type { Finding } from '../../lib/hydraulics/findings';
import type { ConnectionResult, SystemResult } from '../../lib/hydraulics/result';
import type { StatusReport } from '../../lib/report/model';
import { getFindingLabel } from '../../lib/report/status';
import { joinPhrases } from '../../lib/units/phrase';

export interface PipeStatus extends Pick<StatusReport, 'tone' | 'label'> {
  /** True where the flowing pressure itself fails, as opposed to the velocity or the size. */
  isPressureLow?: boolean;
}

const ERROR_NOUNS: Partial<Record<ErrorName, string>> = {
  name: 'name',
  flow: 'flow',
  diameter: 'size',
  length: 'length',
  rise: 'rise',
  loss: 'loss',
};

const LOW_PRESSURE_CAUSES: readonly Finding['cause'][] = [
  'outlet-short',
  'negative-pressure',
  'suction-limit',
];
const MAX_NAMED_COUNT = 2;

/** What is wrong with, or else missing from, one pipe with its devices and outlets. */
export function describePipeErrors(errors: readonly FieldError[]): PipeStatus | null {
  const invalidError = errors.find(({ isMissing }) => !isMissing);
  if (invalidError)
    return { tone: 'danger', label: `Check ${ERROR_NOUNS[invalidError.name] ?? 'entry'}` };
  if (errors.length === 0) return null;
  const nouns = new Set(errors.map(({ name }) => ERROR_NOUNS[name] ?? 'a value'));
  const subject =
    errors.length > MAX_NAMED_COUNT ? `${errors.length} values` : [...nouns].join(', ');
  return { tone: 'warning', label: `Needs ${subject}` };
}

/** A pipe's failures, else its warnings. Without either, it passes only if its outlets were checked. */
export function getPipeStatus(
  findings: readonly Finding[],
  connections: readonly ConnectionResult[],
): PipeStatus | null {
  const worstLevel = findings.some(({ level }) => level === 'fail') ? 'fail' : 'warn';
  const problems = findings
    .filter(({ level }) => level === worstLevel)
    .filter(({ cause }, index, all) => all.findIndex((other) => other.cause === cause) === index);
  if (problems.length > 0) {
    return {
      tone: worstLevel === 'fail' ? 'danger' : 'warning',
      label: joinPhrases(problems.slice(0, MAX_NAMED_COUNT).map(getFindingLabel), ' · '),
      isPressureLow: problems.some(({ cause }) => LOW_PRESSURE_CAUSES.includes(cause)),
    };
  }
  const isMet = connections.length > 0 && connections.every(({ marginPsi }) => marginPsi !== null);
  return isMet ? { tone: 'success', label: 'Met' } : null;
}

export function findPipeStatus(result: SystemResult, pipeId: string): PipeStatus | null {
  return getPipeStatus(
    result.checks.flatMap(({ findings }) =>
      findings.filter((finding) => finding.pipeId === pipeId),
    ),
    result.connections.filter((connection) => connection.pipeId === pipeId),
  );
}
