import type { Finding } from '../../hydraulics/findings';
import { MAX_SUCTION_LIFT_FT } from '../../hydraulics/limits';
import { getOtherMethod } from '../../hydraulics/methodComparison';
import { isSeries } from '../../hydraulics/resultQueries';
import { createAmount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase, type Phrase } from '../../units/phrase';
import { CODE_SECTIONS } from '../citations';
import { getConnectionReference } from '../connections';
import type { ReportAction } from '../model';
import { METHOD_NAMES } from '../names';
import { getIndexedPipe, isEquipment, type SystemIndex } from '../systemIndex';
import { createComparison, createPressure, createSetting, joinSentences } from '../text';
import {
  createDeviceAction,
  createPipeAction,
  describeJunction,
  getFindingReference,
  type NoticeWriters,
} from './noticeText';
import { findPressureRemedy, findSizeRemedy, listJunctionSteps } from './pressureRemedy';

function describeShortfall({ value, limit }: Finding): Phrase {
  return createPressure((limit ?? 0) - (value ?? 0));
}

function describeVacuum(finding: Finding, index: SystemIndex): Phrase {
  return phrase`The pressure falls ${createPressure(-(finding.value ?? 0))} below atmospheric ${describeJunction(finding, index)}.`;
}

function findStaticAction(finding: Finding, index: SystemIndex): ReportAction {
  const excessPsi = (finding.value ?? 0) - (finding.limit ?? 0);
  const regulator = listJunctionSteps(finding, index)
    .flatMap(({ device }) => (device && isEquipment(device.input) ? device : []))
    .at(-1);
  if (regulator?.result.kind === 'valve') {
    const { settingPsi, minSettingPsi } = regulator.result;
    if (!exceedsLimit(minSettingPsi ?? 0, settingPsi - excessPsi))
      return createDeviceAction(regulator);
  }
  const hasValve = index.input.devices.some(({ kind }) => kind === 'valve');
  return isSeries(index.input) && !hasValve
    ? { kind: 'add-equipment', equipmentKind: 'valve', label: 'Size a reducing valve' }
    : { kind: 'size-system', label: 'Find where valves go' };
}

export const PRESSURE_WRITERS = {
  'outlet-short': (finding, index) => {
    const [flowing, required] = createComparison(finding, 'pressure', 'pressureSetting');
    const pipeId = getIndexedPipe(index, finding.pipeId).input.id;
    const reference = getConnectionReference(index, { outletId: finding.outletId, pipeId });
    const { text, action } = findPressureRemedy(finding, index);
    const figures =
      flowing.value < 0
        ? phrase`It needs ${required}, and the pressure runs out before it.`
        : phrase`It gets ${flowing} and needs ${required}.`;
    return {
      title: phrase`${describeShortfall(finding)} short at ${reference}`,
      body: joinSentences([figures, text]),
      action,
    };
  },

  'no-delivery': (finding, index) => {
    const [pressure, target] = createComparison(finding, 'pressure', 'pressureSetting');
    const figures =
      pressure.value < 0
        ? 'The supply cannot lift water that high.'
        : phrase`Even with no flow the fixture has ${pressure}, and it needs ${target}.`;
    const { text, action } = findPressureRemedy(finding, index);
    return { title: 'No water is delivered', body: joinSentences([figures, text]), action };
  },

  'negative-pressure': (finding, index) => {
    const { text, action } = findPressureRemedy(finding, index);
    return {
      title: 'Water will not get there at this flow',
      body: joinSentences([describeVacuum(finding, index), text]),
      action,
    };
  },

  'suction-limit': (finding, index) => {
    const shortfallPsi = (finding.limit ?? 0) - (finding.value ?? 0);
    const sizeRemedy = findSizeRemedy(listJunctionSteps(finding, index), shortfallPsi);
    const advice = sizeRemedy
      ? 'Larger pipe before that point would lose less.'
      : 'Lower that point, or push the water up with a pump that sits in it.';
    return {
      title: 'Water cannot be lifted that far',
      body: phrase`${describeVacuum(finding, index)} Suction lifts water about ${createAmount('equivalentLength', MAX_SUCTION_LIFT_FT)} at most, friction included. ${advice}`,
      action: sizeRemedy?.action ?? null,
    };
  },

  suction: (finding, index) => ({
    title: 'The pump draws by suction',
    body: phrase`${describeVacuum(finding, index)} Keep the line primed and airtight, and check the pump’s rated suction lift.`,
    action: null,
  }),

  siphon: (finding, index) => ({
    title: 'This line runs as a siphon',
    body: phrase`${describeVacuum(finding, index)} It flows once it is primed, and stops if air collects there.`,
    action: null,
  }),

  'high-static-pressure': (finding, index) => {
    const [pressure, limit] = createComparison(finding, 'pressure', 'pressureSetting');
    const section = CODE_SECTIONS[index.input.demandMethod].staticPressure;
    const action = findStaticAction(finding, index);
    const advice =
      action.kind === 'edit-device'
        ? `Set the valve lower to meet ${section}.`
        : `${section} requires a pressure reducing valve there.`;
    return {
      title: phrase`Static pressure is above ${limit}`,
      body: phrase`With no flow it reaches ${index.isStaticPressureKnown ? '' : 'at least '}${pressure} ${describeJunction(finding, index)}. ${advice}`,
      action,
    };
  },

  'excessive-loss': (finding, index) => ({
    title: phrase`Friction loss is above ${createSetting(finding.limit ?? 0)}`,
    body: joinSentences([
      !index.isSinglePipe &&
        phrase`It reaches ${createPressure(finding.value ?? 0)} ${describeJunction(finding, index)}.`,
      'That is more than a building supply can give. Check the units and the size.',
    ]),
    action: index.isSinglePipe
      ? null
      : createPipeAction(getIndexedPipe(index, finding.pipeId), 'Check the pipe'),
  }),

  'other-method-short': (finding, index) => {
    const otherName = METHOD_NAMES[getOtherMethod(index.input.method)];
    return {
      title: phrase`${describeShortfall(finding)} short by ${otherName}`,
      body: `The pressure at ${getFindingReference(finding, index)} is met by ${METHOD_NAMES[index.input.method]}, but the two methods disagree here. The higher loss is the safe one for sizing.`,
      action: { kind: 'compare-methods', label: 'Compare the methods' },
    };
  },
} satisfies NoticeWriters;
