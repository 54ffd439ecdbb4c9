import type { PumpInput } from '../../hydraulics/input';
import { MOTOR_SIZES_HP } from '../../hydraulics/pumpPower';
import type { PumpResult } from '../../hydraulics/result';
import { findCriticalPipe } from '../../hydraulics/resultQueries';
import { createAmount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase, type Phrase } from '../../units/phrase';
import { sumBy } from '../../units/sumBy';
import { getRequiredLabel, listBudgetChanges } from '../budget';
import type { ReportRow } from '../model';
import { createOptionalRow, createRow, listPresent } from '../rows';
import {
  findIndexedDevice,
  isEquipment,
  listPathSteps,
  type PathStep,
  type SystemIndex,
} from '../systemIndex';

/** A term of the sum that gives a pump's boost. */
interface BoostTerm {
  label: Phrase;
  pressurePsi: number;
}

interface BoostTarget extends BoostTerm {
  /** From the source to the target, without a tank that is the target. */
  steps: PathStep[];
}

/** Half of the last displayed digit. */
const SUM_TOLERANCE_PSI = 0.005;

/** Null with no boost, and for a circulator that is smaller than every listed motor. */
export function createMotorRow({ motorHp, brakeHp }: PumpResult, label: string): ReportRow | null {
  const largestHp = Math.max(...MOTOR_SIZES_HP);
  if (motorHp === null && (brakeHp ?? 0) > largestHp)
    return { label, value: phrase`Over ${createAmount('motorSize', largestHp)}` };
  return createOptionalRow(label, 'motorSize', motorHp);
}

export function listPowerRows(input: PumpInput, pump: PumpResult): ReportRow[] {
  const efficiency = createAmount('percent', input.efficiencyPercent);
  const waterLabel = { us: 'Water horsepower', si: 'Water power' };
  const brakeLabel = { us: 'Brake horsepower', si: 'Shaft power' };
  return listPresent([
    createOptionalRow(waterLabel, 'power', pump.waterHp),
    createOptionalRow(phrase`${brakeLabel} at ${efficiency}`, 'power', pump.brakeHp),
    createMotorRow(pump, 'Next standard motor'),
  ]);
}

function findTarget(pump: PumpResult, index: SystemIndex): BoostTarget {
  const tank = findIndexedDevice(index, pump.tankId);
  if (tank?.result.kind === 'tank') {
    const steps = listPathSteps(index, tank.input.pipeId);
    const tankIndex = steps.findIndex(({ device }) => device === tank);
    return {
      label: 'Cut-out at the tank',
      pressurePsi: tank.result.cutOutPsi,
      steps: steps.slice(0, tankIndex),
    };
  }
  const pipeId = findCriticalPipe(index.result).id;
  const connection = index.result.connections.find((item) => item.pipeId === pipeId);
  return {
    label: connection ? getRequiredLabel(index, connection) : '',
    pressurePsi: connection?.requiredPsi ?? 0,
    steps: listPathSteps(index, pipeId),
  };
}

function getLiftLabel(label: Phrase, changePsi: number, { input }: SystemIndex): Phrase {
  return input.source.kind === 'open' && changePsi < 0
    ? phrase`${label} from the water level`
    : label;
}

/**
 * The terms whose sum is the boost that the system requires. Empty where the critical path does not
 * explain it: behind a valve, or in a system of several pumps.
 */
export function listBoostRows(pump: PumpResult, index: SystemIndex): ReportRow[] {
  const target = findTarget(pump, index);
  const { requiredBoostPsi, highPointPsi } = pump;
  if (requiredBoostPsi === null) return [];
  const { kind, lowestPsi } = index.input.source;
  const steps = target.steps.filter(({ device }) => device?.input.id !== pump.id);
  if (steps.some(({ device }) => device && isEquipment(device.input))) return [];

  const terms = listPresent<BoostTerm>([
    kind !== 'loop' && target,
    ...listBudgetChanges(index, steps).map((change) => ({
      label:
        change.kind === 'rise' ? getLiftLabel(change.label, change.changePsi, index) : change.label,
      pressurePsi: -change.changePsi,
    })),
    exceedsLimit(highPointPsi, 0) && {
      label: 'Extra to clear the high point',
      pressurePsi: highPointPsi,
    },
    kind === 'main' && { label: 'Less the supply', pressurePsi: -(lowestPsi ?? 0) },
  ]);
  const sumPsi = sumBy(terms, (term) => term.pressurePsi);
  if (Math.abs(sumPsi - requiredBoostPsi) > SUM_TOLERANCE_PSI) return [];
  return terms.map(({ label, pressurePsi }) => createRow(label, 'pressure', pressurePsi));
}
