import { MAX_METHOD_DIFFERENCE } from '../hydraulics/limits';
import {
  compareMethods,
  type DisagreementCause,
  type MethodComparison,
} from '../hydraulics/methodComparison';
import { METHODS, type Method } from '../hydraulics/pipeLoss';
import { getPrimaryFigure } from '../hydraulics/resultQueries';
import { createAmount } from '../units/amount';
import { PER_100_LENGTH, phrase } from '../units/phrase';
import type { Notice, ReportRow, ReportSource, StatusReport } from './model';
import { METHOD_NAMES } from './names';
import { createPrimaryRow } from './primary';
import {
  calculateLossPer100FtPsi,
  createFrictionRow,
  createHeadLossRow,
  listCoefficientRows,
} from './resultRows';
import { createRow } from './rows';
import { describeStatus } from './status';
import { getIndexedPipe, indexSystem } from './systemIndex';

export interface MethodColumn {
  method: Method;
  title: string;
  isCurrent: boolean;
  primaryRow: ReportRow;
  status: StatusReport;
  rows: ReportRow[];
}

export interface MethodComparisonReport {
  columns: MethodColumn[];
  conclusion: Notice;
}

const CAUSE_TEXTS: Record<DisagreementCause, string> = {
  'low-reynolds': 'The flow is not fully turbulent, which Hazen-Williams assumes.',
  override:
    'Hazen-Williams uses only C and Darcy-Weisbach only the roughness, and your two values describe different pipe walls.',
  'wrought-iron': 'The table gives wrought iron the C of aged pipe but the roughness of new pipe.',
  'rough-wall':
    'In small concrete and cast iron pipe, the table’s roughness counts for more than its C allows.',
  temperature: 'Hazen-Williams assumes cool water and ignores temperature.',
  'material-table':
    'The table’s C and roughness for this material agree only at some sizes and speeds.',
};

function createColumn(
  comparison: MethodComparison,
  method: Method,
  currentMethod: Method,
): MethodColumn {
  const index = indexSystem(comparison.results[method]);
  const frictionPsi = comparison.frictionPsi[method];
  const pipe = getIndexedPipe(index, comparison.pipeId);
  const isFrictionPrimary = getPrimaryFigure(index.result).kind === 'friction-loss';
  const pipeRows = [
    createRow(phrase`Per ${PER_100_LENGTH}`, 'pressurePer100Ft', calculateLossPer100FtPsi(pipe)),
    ...listCoefficientRows(pipe.result),
  ];
  return {
    method,
    title: METHOD_NAMES[method],
    isCurrent: method === currentMethod,
    primaryRow: createPrimaryRow(index),
    status: describeStatus(index.result.status),
    rows: [
      ...(isFrictionPrimary ? [] : [createFrictionRow(index, frictionPsi)]),
      createHeadLossRow(frictionPsi),
      ...(index.isSinglePipe ? pipeRows : []),
    ],
  };
}

function describeConclusion(comparison: MethodComparison): Omit<Notice, 'id' | 'action'> {
  const { results, higherMethod, relativeDifference, cause } = comparison;
  if (results.hw.pipes.every(({ method }, index) => method === results.dw.pipes[index]?.method)) {
    return {
      tone: 'note',
      title: 'Both give the same figures',
      body: 'A pipe with only its C value or only its roughness set always uses the method that reads it. Set both to compare.',
    };
  }
  const title = phrase`${METHOD_NAMES[higherMethod]} is ${createAmount('percent', relativeDifference * 100)} higher`;
  if (cause)
    return {
      tone: 'warning',
      title,
      body: `${CAUSE_TEXTS[cause]} The higher figure is the safe one for sizing.`,
    };
  const tolerance = createAmount('percent', MAX_METHOD_DIFFERENCE * 100);
  return {
    tone: 'note',
    title,
    body: phrase`The two methods agree within ${tolerance}, as expected.`,
  };
}

/** The whole system, devices included, under each friction method. Null if either cannot be solved. */
export function buildMethodComparison({ result }: ReportSource): MethodComparisonReport | null {
  const comparison = compareMethods(result);
  if (!comparison) return null;
  return {
    columns: METHODS.map((method) => createColumn(comparison, method, result.input.method)),
    conclusion: { id: 'method-comparison', action: null, ...describeConclusion(comparison) },
  };
}
