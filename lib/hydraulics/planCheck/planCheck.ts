import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { exceedsLimit } from '../../units/compare';
import type { ConnectionResult, SystemResult } from '../result';
import { findCriticalConnection } from '../resultQueries';
import { listPipeNodes, type PipeNode, type SolvedDevice } from '../sizing/systemTree';
import { listCapacityTables } from './capacityTables';
import type { PlanCheck } from './types';
import { walkPaths } from './walkPaths';

type Budget = Pick<
  PlanCheck,
  | 'startDeviceId'
  | 'startPsi'
  | 'boostPsi'
  | 'deviceLossPsi'
  | 'elevationLossPsi'
  | 'frictionLengthFt'
>;
type PathFigures = Omit<PlanCheck, 'stricterPath' | 'capacityTables'>;

function createBudget(startDeviceId: string | null, startPsi: number): Budget {
  const totals = { boostPsi: 0, deviceLossPsi: 0, elevationLossPsi: 0, frictionLengthFt: 0 };
  return { startDeviceId, startPsi, ...totals };
}

function passPipe(budget: Budget, { input, result }: PipeNode): Budget {
  return {
    ...budget,
    elevationLossPsi: budget.elevationLossPsi + input.riseFt * PSI_PER_FOOT_OF_HEAD,
    frictionLengthFt: budget.frictionLengthFt + input.lengthFt + result.equivalentLengthFt,
  };
}

/** A valve or a tank starts a new budget: friction saved upstream does not pass through it. */
function passDevice(budget: Budget, { result }: SolvedDevice): Budget {
  const changePsi = result.changePsi ?? 0;
  switch (result.kind) {
    case 'valve':
    case 'tank':
      return createBudget(result.id, result.outletFlowingPsi ?? 0);
    case 'pump':
      return { ...budget, boostPsi: budget.boostPsi + changePsi };
    case 'loss':
    case 'heater':
      return { ...budget, deviceLossPsi: budget.deviceLossPsi - changePsi };
  }
}

function calculatePathFigures(
  connection: ConnectionResult,
  node: PipeNode,
  budget: Budget | undefined,
): PathFigures[] {
  const { requiredPsi, marginPsi } = connection;
  if (!budget || node.hasUnknownRequirement || requiredPsi === null || marginPsi === null)
    return [];
  const { startPsi, boostPsi, deviceLossPsi, elevationLossPsi, frictionLengthFt } = budget;
  const availablePsi = startPsi + boostPsi - deviceLossPsi - elevationLossPsi - requiredPsi;
  const hasAllowance = availablePsi > 0 && frictionLengthFt > 0;
  return [
    {
      ...budget,
      connection,
      developedLengthFt: node.result.distanceFt,
      requiredPsi,
      availablePsi,
      allowablePsiPer100Ft: hasAllowance ? (100 * availablePsi) / frictionLengthFt : null,
    },
  ];
}

/** 0 where the path falls short without any friction, and Infinity where it has no pipe. */
function getLimitPsiPer100Ft({ allowablePsiPer100Ft, frictionLengthFt }: PathFigures): number {
  return allowablePsiPer100Ft ?? (frictionLengthFt > 0 ? 0 : Infinity);
}

function findStricterPath(paths: PathFigures[], psiPer100Ft: number): PlanCheck['stricterPath'] {
  let stricter: PlanCheck['stricterPath'] = null;
  for (const path of paths) {
    const allowablePsiPer100Ft = getLimitPsiPer100Ft(path);
    if (exceedsLimit(stricter?.allowablePsiPer100Ft ?? psiPer100Ft, allowablePsiPer100Ft)) {
      stricter = { connection: path.connection, allowablePsiPer100Ft };
    }
  }
  return stricter;
}

/**
 * The uniform friction loss method on the path to the critical outlet. Null when that outlet has no
 * margin, and when the flow was solved to use up the pressure.
 */
export function calculatePlanCheck(result: SystemResult): PlanCheck | null {
  const { source, demandMethod } = result.input;
  if (result.pipes.some(({ flowSource }) => flowSource === 'solved')) return null;
  const nodes = listPipeNodes(result);
  const sourcePsi = source.kind === 'main' ? (source.lowestPsi ?? 0) : 0;
  const budgets = walkPaths(nodes, createBudget(null, sourcePsi), { passPipe, passDevice });
  const paths = nodes.flatMap((node) =>
    node.connections.flatMap((connection) =>
      calculatePathFigures(connection, node, budgets[node.index]),
    ),
  );

  const criticalConnection = findCriticalConnection(result);
  const critical = paths.find(({ connection }) => connection === criticalConnection);
  if (!critical) return null;
  const psiPer100Ft = critical.allowablePsiPer100Ft;
  if (psiPer100Ft === null) return { ...critical, stricterPath: null, capacityTables: [] };
  const stricterPath = findStricterPath(paths, psiPer100Ft);
  const tablePsiPer100Ft = stricterPath?.allowablePsiPer100Ft ?? psiPer100Ft;
  return {
    ...critical,
    stricterPath,
    capacityTables:
      tablePsiPer100Ft > 0 ? listCapacityTables(nodes, tablePsiPer100Ft, demandMethod) : [],
  };
}
