import type { Finding } from '../hydraulics/findings';
import { MAX_VELOCITY_FPS } from '../hydraulics/pipeLoss';
import { createAmount } from '../units/amount';
import { exceedsLimit } from '../units/compare';
import { describeFixtureUnits, describePipe, getSolvedSize } from './descriptions';
import type { PipeReport, ReportSource, StatusTone, VelocityReport } from './model';
import { getFindingLabel } from './status';
import { getIndexedPipe, indexSystem, type IndexedPipe, type SystemIndex } from './systemIndex';
import { createComparison, createOptionalAmount, createPressure, joinPhrases } from './text';

/** The findings on a pipe, its devices and its outlets that affect the status, failures first. */
export function listPipeProblems(index: SystemIndex, pipeId: string): Finding[] {
  const findings = index.findingsByPipeId.get(pipeId) ?? [];
  return ['fail', 'warn'].flatMap((level) => findings.filter((finding) => finding.level === level));
}

export function createFlag(finding: Finding | undefined): PipeReport['flag'] {
  if (!finding) return null;
  return { tone: finding.level === 'fail' ? 'danger' : 'warning', label: getFindingLabel(finding) };
}

function buildPipeReport(index: SystemIndex, pipe: IndexedPipe): PipeReport {
  const { input, result, name } = pipe;
  const fixtureUnits = result.demand?.fixtureUnits;
  return {
    id: input.id,
    name,
    isHot: result.isHot,
    description: describePipe(getSolvedSize(pipe)),
    detail: joinPhrases([
      input.repeatCount > 1 && `${input.repeatCount} copies`,
      fixtureUnits ? describeFixtureUnits(fixtureUnits) : null,
      createAmount('flow', result.flowGpm),
      createAmount('length', input.lengthFt),
      createAmount('velocity', result.velocityFps),
    ]),
    loss: createPressure(result.frictionPsi),
    endPressure: createOptionalAmount('pressure', result.flowingPsi),
    flag: createFlag(listPipeProblems(index, input.id)[0]),
  };
}

export function listPipeReports({ result }: ReportSource): PipeReport[] {
  const index = indexSystem(result);
  return [...index.pipes.values()].map((pipe) => buildPipeReport(index, pipe));
}

function getVelocityTone({ result }: IndexedPipe): StatusTone {
  if (exceedsLimit(result.velocityFps, MAX_VELOCITY_FPS)) return 'danger';
  return exceedsLimit(result.velocityFps, result.velocityLimitFps) ? 'warning' : 'success';
}

function createVelocityReport(index: SystemIndex, pipe: IndexedPipe): VelocityReport {
  const { id, velocityFps, velocityLimitFps } = pipe.result;
  const [velocity, limit] = createComparison(
    { value: velocityFps, limit: velocityLimitFps },
    'velocity',
    'velocityLimit',
  );
  const pipeName = index.isSinglePipe ? null : pipe.fullName;
  return { pipeId: id, pipeName, velocity, limit, tone: getVelocityTone(pipe) };
}

export function buildVelocityReport({ result }: ReportSource, pipeId: string): VelocityReport {
  const index = indexSystem(result);
  return createVelocityReport(index, getIndexedPipe(index, pipeId));
}

/** Of the fastest pipe above 8 ft/s or, with none, the pipe with the highest share of its limit. */
export function buildWorstVelocityReport(index: SystemIndex): VelocityReport {
  const pipes = [...index.pipes.values()];
  const hasFailure = pipes.some((pipe) => getVelocityTone(pipe) === 'danger');
  const getRank = ({ result }: IndexedPipe): number =>
    result.velocityFps / (hasFailure ? MAX_VELOCITY_FPS : result.velocityLimitFps);
  return createVelocityReport(
    index,
    pipes.reduce((worst, pipe) => (getRank(pipe) > getRank(worst) ? pipe : worst)),
  );
}
