import type { Check, CheckId, CheckLevel, Finding } from '../hydraulics/findings';
import { MAX_STATIC_PRESSURE_PSI } from '../hydraulics/limits';
import { MAX_VELOCITY_FPS } from '../hydraulics/pipeLoss';
import { createAmount } from '../units/amount';
import { groupBy } from '../units/groupBy';
import { phrase, type Phrase } from '../units/phrase';
import { CODE_SECTIONS } from './citations';
import { getConnectionReference } from './connections';
import type { CheckReport, ReportAction, UncheckedReport } from './model';
import { CHECK_TITLES, LEVEL_TONES } from './status';
import { findIndexedDevice, getIndexedPipe, type SystemIndex } from './systemIndex';
import { createSetting, joinNames, joinSentences } from './text';

export interface MissingInput {
  text: string;
  action: ReportAction;
}

const OUTCOMES: Record<CheckLevel, string> = {
  pass: 'Passes',
  warn: 'Warns',
  fail: 'Fails',
  'not-checked': 'Not checked',
};

function describeRule(checkId: CheckId, { input, result }: SystemIndex): Phrase {
  const hasLowerLimit = result.pipes.some((pipe) => pipe.velocityLimitFps < MAX_VELOCITY_FPS);
  const maxStatic = createSetting(MAX_STATIC_PRESSURE_PSI);
  const rules: Record<CheckId, Phrase> = {
    velocity: phrase`Must be at most ${createAmount('velocityLimit', MAX_VELOCITY_FPS)}${hasLowerLimit ? ', or the pipe’s lower limit' : ''}`,
    'outlet-pressure': 'Every outlet must get the pressure that it needs',
    'junction-pressure': 'No point may fall below atmospheric pressure',
    'static-pressure': phrase`Must be at most ${maxStatic} with no flow (${CODE_SECTIONS[input.demandMethod].staticPressure})`,
    'pipe-rating': 'The pressure must be within the pipe’s rating at its temperature',
    continuity: 'No pipe may carry less than it feeds',
    'minimum-size': 'No pipe may be under the minimum of the service or of a fixture',
    equipment: 'Each device must work within its range',
    friction: phrase`Should be at most ${maxStatic}`,
    method: 'The other method should also meet the pressure',
  };
  return rules[checkId];
}

export function listCheckReports(index: SystemIndex): CheckReport[] {
  return index.result.checks.map(({ id, level }) => ({
    id,
    title: CHECK_TITLES[id],
    outcome: OUTCOMES[level],
    tone: LEVEL_TONES[level],
    rule: describeRule(id, index),
  }));
}

function describeMissingCurve(
  { cause, deviceId }: Finding,
  index: SystemIndex,
): MissingInput | null {
  const pump = findIndexedDevice(index, deviceId);
  if (pump?.input.kind !== 'pump') return null;
  const target = { kind: 'edit-device', deviceId: pump.input.id } as const;
  if (cause === 'no-pump-head') {
    return {
      text: `The curve of ${pump.reference} does not reach this flow, so its pressure is unknown.`,
      action: { ...target, label: 'Add points to the curve' },
    };
  }
  return {
    text: `With no flow, ${pump.reference} gives more than it does here. Its curve tells how much.`,
    action: {
      ...target,
      label: pump.input.curve ? 'Add the point at zero flow' : 'Add the pump’s curve',
    },
  };
}

/** What `findings`, which share one cause, lack. Null for a cause that is not a missing input. */
function describeMissingInput(
  findings: readonly Finding[],
  index: SystemIndex,
): MissingInput | null {
  const [first] = findings;
  switch (first?.cause) {
    case 'no-supply':
      return {
        text: 'No supply pressure is entered.',
        action: { kind: 'edit-supply', label: 'Add the supply pressure' },
      };
    case 'no-highest-supply':
      return {
        text:
          index.input.source.lowestPsi === null
            ? 'The highest supply pressure is not entered.'
            : 'Only the lowest supply pressure is entered. Mains are often higher at night.',
        action: { kind: 'edit-supply', label: 'Add the highest pressure' },
      };
    case 'no-required-pressure': {
      const getKey = ({
        outletId,
        pipeId,
      }: Finding): { outletId: string | null; pipeId: string } => ({
        outletId,
        pipeId: getIndexedPipe(index, pipeId).input.id,
      });
      const names = findings.map((finding) => getConnectionReference(index, getKey(finding)));
      return {
        text: `The pressure needed at ${joinNames(names)} is not entered.`,
        action: { kind: 'edit-outlet', ...getKey(first), label: 'Add the pressure needed' },
      };
    }
    case 'no-rating': {
      const names = findings.map(({ pipeId }) => getIndexedPipe(index, pipeId).reference);
      const pipeId = getIndexedPipe(index, first.pipeId).input.id;
      return {
        text: `No rating is listed for ${joinNames(names)}. It is printed on the pipe.`,
        action: { kind: 'edit-fittings', pipeId, label: 'Add the pipe’s rating' },
      };
    }
    case 'no-shutoff-head':
    case 'no-pump-head':
      return describeMissingCurve(first, index);
    default:
      return null;
  }
}

/** Each distinct input that `findings` report as missing. */
export function listMissingInputs(
  findings: readonly Finding[],
  index: SystemIndex,
): MissingInput[] {
  return [...groupBy(findings, (finding) => finding.cause).values()].flatMap(
    (group) => describeMissingInput(group, index) ?? [],
  );
}

function describeUnchecked({ id, findings }: Check, index: SystemIndex): UncheckedReport[] {
  const missingInputs = listMissingInputs(findings, index);
  const [first] = missingInputs;
  if (!first) return [];
  const body = joinSentences(missingInputs.map(({ text }) => text));
  return [{ id, title: `${CHECK_TITLES[id]} not checked`, body, action: first.action }];
}

/** The checks that were not made, each with the way to add its input. */
export function listUncheckedReports(index: SystemIndex): UncheckedReport[] {
  return index.result.checks
    .filter(({ level }) => level === 'not-checked')
    .flatMap((check) => describeUnchecked(check, index));
}
