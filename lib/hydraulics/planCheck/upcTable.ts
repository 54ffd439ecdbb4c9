import { listPipeSizes } from '../../catalog/pipeSizes';
import { UPC_TABLE_LENGTHS_FT, UPC_TABLE_RANGES } from '../../catalog/upcSizingTable';
import { MIN_SERVICE_SIZE_IN } from '../../demand/requirements';
import { exceedsLimit, roundDown } from '../../units/compare';
import type { Finding } from '../findings';
import type { LossInput, SystemInput } from '../input';
import type { SystemResult } from '../result';
import { listBlockingFindings, PRESSURE_CHECK_IDS } from '../sizing/blockingFindings';
import { applySizes, solveInput } from '../sizing/inputEdits';
import { isMeter, listPipeNodes, type PipeNode, type SolvedDevice } from '../sizing/systemTree';
import { applyMeterSize } from './meterAdvice';
import type { UpcTableExclusion, UpcTableOutcome } from './types';
import { walkPaths } from './walkPaths';

/** The table's own allowances, used in place of the calculated values. */
const PSI_PER_FOOT_OF_RISE = 0.5;
const REGULATED_PRESSURE_FRACTION = 0.8;

/** The pressure at the source or the last valve or tank, and the rise since then. */
interface TablePressure {
  basePsi: number;
  riseFt: number;
}

/** A net drop earns no pressure, since 0.5 psi per foot would overstate it. */
function getPressurePsi({ basePsi, riseFt }: TablePressure): number {
  return basePsi - PSI_PER_FOOT_OF_RISE * Math.max(0, riseFt);
}

function passDevice(pressure: TablePressure, { input, result }: SolvedDevice): TablePressure {
  if (result.kind === 'tank') return { basePsi: result.outletFlowingPsi ?? 0, riseFt: 0 };
  if (result.kind === 'valve') {
    const regulatedPsi = REGULATED_PRESSURE_FRACTION * result.settingPsi;
    return { basePsi: Math.min(getPressurePsi(pressure), regulatedPsi), riseFt: 0 };
  }
  if (isMeter(input)) return pressure;
  return { ...pressure, basePsi: pressure.basePsi + (result.changePsi ?? 0) };
}

/** The lowest over the outlets, rounded down to a whole psi. */
function calculateTablePressurePsi(nodes: readonly PipeNode[], { source }: SystemInput): number {
  const basePsi = source.kind === 'main' ? (source.lowestPsi ?? 0) : 0;
  const pressures = walkPaths<TablePressure>(
    nodes,
    { basePsi, riseFt: 0 },
    {
      passPipe: (pressure, { input }) => ({ ...pressure, riseFt: pressure.riseFt + input.riseFt }),
      passDevice,
    },
  );
  const atOutlets = pressures.filter((_, index) => nodes[index]?.connections.length);
  return roundDown(Math.min(...atOutlets.map(getPressurePsi)), 0);
}

function listConflicts(
  input: SystemInput,
  service: PipeNode,
  meter: LossInput | undefined,
  { meterSizeIn, pipeSizeIn }: { meterSizeIn: number; pipeSizeIn: number },
): Finding[] {
  const pipeId = service.input.id;
  const metered = meter ? applyMeterSize(input, meter, meterSizeIn) : input;
  const sizes = listPipeSizes(service.input.pipeTypeId);
  const solveService = (sizeId: string | undefined): SystemResult | null =>
    sizeId ? solveInput(applySizes(metered, { [pipeId]: sizeId })) : null;
  const tabled = solveService(sizes.find((size) => size.nominalSizeIn >= pipeSizeIn)?.id);
  if (!tabled) return [];

  const ownFindings = listBlockingFindings(tabled, ['velocity', 'equipment']).filter((finding) =>
    finding.deviceId ? finding.deviceId === meter?.id : finding.pipeId === pipeId,
  );
  const [pressureFinding] = listBlockingFindings(tabled, PRESSURE_CHECK_IDS);
  if (!pressureFinding) return ownFindings;
  const enlarged = solveService(sizes.at(-1)?.id) ?? tabled;
  const isCleared = listBlockingFindings(enlarged, PRESSURE_CHECK_IDS).length === 0;
  return isCleared ? [...ownFindings, pressureFinding] : ownFindings;
}

function createExclusion(
  reason: UpcTableExclusion,
  value: number | null = null,
  limit: number | null = null,
): UpcTableOutcome {
  return { kind: 'not-applicable', reason, value, limit };
}

function readTable(result: SystemResult, service: PipeNode, fixtureUnits: number): UpcTableOutcome {
  const { input } = result;
  const nodes = listPipeNodes(result);
  const pressurePsi = calculateTablePressurePsi(nodes, input);
  const range = UPC_TABLE_RANGES.findLast(({ minPsi }) => pressurePsi >= minPsi);
  if (!range) return createExclusion('pressure-too-low', pressurePsi, UPC_TABLE_RANGES[0]?.minPsi);

  const lengthFt = Math.max(...result.pipes.map(({ distanceFt }) => distanceFt));
  const column = UPC_TABLE_LENGTHS_FT.findIndex((maxFt) => !exceedsLimit(lengthFt, maxFt));
  const columnLengthFt = UPC_TABLE_LENGTHS_FT[column];
  if (!columnLengthFt) return createExclusion('too-long', lengthFt, UPC_TABLE_LENGTHS_FT.at(-1));

  const rows = range.rows
    .filter(({ pipeSizeIn }) => pipeSizeIn >= MIN_SERVICE_SIZE_IN)
    .map((row) => ({ ...row, capacity: row.maxFixtureUnits[column] ?? 0 }));
  const row = rows.find(({ capacity }) => !exceedsLimit(fixtureUnits, capacity));
  if (!row) {
    const maxUnits = Math.max(...rows.map(({ capacity }) => capacity));
    return createExclusion('too-many-units', fixtureUnits, maxUnits);
  }

  const meter = nodes.flatMap(({ devices }) => devices.map((one) => one.input)).find(isMeter);
  return {
    kind: 'sized',
    fixtureUnits,
    pressurePsi,
    minPressurePsi: range.minPsi,
    maxPressurePsi: range.maxPsi,
    lengthFt,
    columnLengthFt,
    meterSizeIn: row.meterSizeIn,
    supplySizeIn: row.pipeSizeIn,
    servicePipeId: service.input.id,
    currentMeterSizeIn: meter?.meterSizeIn ?? null,
    conflicts: listConflicts(input, service, meter, row),
  };
}

/** The pipe marked as the service before any branch or outlet, as after a well's drop pipe. */
function findMarkedService(node: PipeNode): PipeNode | undefined {
  if (node.input.isService) return node;
  const [child, secondChild] = node.children;
  const isTrunk = child?.copyCount === 1 && !secondChild && node.connections.length === 0;
  return isTrunk ? findMarkedService(child) : undefined;
}

/** The meter and building supply of UPC Table 610.4, or why the table does not apply. */
export function findUpcTableSizes(result: SystemResult): UpcTableOutcome {
  const { demandMethod, source } = result.input;
  if (demandMethod !== 'upc') return createExclusion('other-method');
  const [service, ...otherRoots] = listPipeNodes(result).filter(({ parent }) => !parent);
  if (!service || otherRoots.length > 0 || service.copyCount > 1 || source.kind === 'loop') {
    return createExclusion('no-single-service');
  }
  const { demand, continuousFlowGpm, flowSource } = service.result;
  if (!demand?.fixtureUnits) return createExclusion('no-fixture-units');
  if (demand.hasFlushometers) return createExclusion('flushometers');
  if (continuousFlowGpm > 0 || flowSource === 'typed') return createExclusion('typed-flow');
  if (result.connections.some(({ flowingPsi }) => flowingPsi === null)) {
    return createExclusion('no-supply-pressure');
  }
  return readTable(result, findMarkedService(service) ?? service, demand.fixtureUnits);
}
