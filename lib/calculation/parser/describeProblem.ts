import { formatFixtureName, getFixture } from '../../catalog/fixtures';
import { DEMAND_METHOD_LABELS } from '../../demand/types';
import type { InputProblem } from '../../hydraulics/problems';
import { SYSTEM_ID, type SystemDocument } from '../document';
import type { ErrorName, FieldError } from '../fieldReader';
import { getFieldDefinition } from '../fields';
import { getDefaultUnit } from '../fieldValues';
import { findDevice, listPipeOutlets } from '../tree';
import { formatRangeError } from '../../units/quantity';

function describeUnlistedFixture({ system }: SystemDocument, fixtureId: string): string {
  const fixture = formatFixtureName(getFixture(fixtureId));
  return system.demandMethod === 'iapmo'
    ? `IAPMO covers only dwelling fixtures. Enter the flow of one “${fixture}”, which is then added in full.`
    : `The ${DEMAND_METHOD_LABELS[system.demandMethod]} table here has no row for “${fixture}”. Enter its fixture units from your code.`;
}

function describeMissingFlow(document: SystemDocument): string {
  if (document.pipes.length > 1 && document.system.sourceKind !== 'loop')
    return 'Enter a flow, or add the fixtures that this pipe serves.';
  const { range } = getFieldDefinition('flow');
  return formatRangeError(range, getDefaultUnit(document, 'flow'), document.decimalSeparator);
}

/** Points a problem that the solver found at the control that corrects it. */
export function describeProblem(document: SystemDocument, problem: InputProblem): FieldError {
  const { cause, pipeId, deviceId, outletId, fixtureId } = problem;
  const { demandMethod } = document.system;
  const createError = (
    ownerId: string | null | undefined,
    name: ErrorName,
    message: string,
    isMissing = false,
  ): FieldError => ({ ownerId: ownerId ?? SYSTEM_ID, pipeId, name, message, isMissing });

  switch (cause) {
    case 'no-pipes':
      throw new RangeError('document.pipes is empty');
    case 'no-flow':
      return createError(pipeId, 'flow', describeMissingFlow(document), true);
    case 'no-size':
      return createError(pipeId, 'diameter', 'Pick a size. Auto cannot choose one here.', true);
    case 'no-supply':
      return createError(SYSTEM_ID, 'lowestPressure', 'Enter the supply to find the flow.', true);
    case 'no-required-pressure': {
      const message = 'Enter the pressure needed, or find the flow to an open outlet.';
      const ownerId = outletId ?? listPipeOutlets(document, pipeId ?? '')[0]?.id;
      return createError(ownerId, ownerId ? 'requiredPressure' : 'flowGoal', message, true);
    }
    case 'not-in-series':
      return createError(
        SYSTEM_ID,
        'flowGoal',
        'The flow can be found only along one path, with no branches, copies or outlets on the way.',
      );
    case 'branch-in-loop':
      return createError(
        SYSTEM_ID,
        'sourceKind',
        'A loop is one circuit. Remove its branches and copies.',
      );
    case 'device-in-loop':
      return createError(
        SYSTEM_ID,
        'sourceKind',
        'A loop has no reducing valve or pressure tank. Remove it, or change the source.',
      );
    case 'demand-above-table':
      return createError(
        pipeId,
        'flow',
        `This pipe serves more fixture units than the ${DEMAND_METHOD_LABELS[demandMethod]} table covers. Type its flow.`,
      );
    case 'unequal-repeats':
      return createError(
        outletId,
        'connection',
        'Its cold and hot pipes have different numbers of copies. Make them equal.',
      );
    case 'unlisted-fixture':
      return createError(
        SYSTEM_ID,
        `${demandMethod}Value:${fixtureId}`,
        describeUnlistedFixture(document, fixtureId ?? ''),
        true,
      );
    case 'typed-units-unsupported':
      return createError(outletId, 'iapmoLoad', 'IAPMO has no fixture units. Enter a flow.', true);
    case 'no-loss':
      return createError(deviceId, 'loss', 'Enter the loss from the maker’s chart.', true);
    case 'unset-pressure':
      return findDevice(document, deviceId ?? '')?.kind === 'pump'
        ? createError(
            deviceId,
            'boost',
            'To find the flow, enter the boost or the maker’s curve.',
            true,
          )
        : createError(deviceId, 'connection', 'To find the flow, pick the pressure switch.', true);
    case 'tank-without-pump':
      return createError(
        deviceId,
        'connection',
        'No pump fills this tank. Move it after its pump, or remove it.',
      );
    case 'branch-before-tank':
      return createError(
        deviceId,
        'connection',
        'A branch or an outlet comes before this tank. Move the tank upstream of it.',
      );
    case 'tank-pressures':
      return createError(
        deviceId,
        'precharge',
        'Precharge cannot be above cut-in. Lower it, or pick a higher switch.',
      );
  }
}
