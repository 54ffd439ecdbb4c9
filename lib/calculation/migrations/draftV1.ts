import * as v from 'valibot';

import { findFixturePressure } from '../../catalog/fixturePressures';
import { formatTradeSize } from '../../catalog/sizeLabels';
import type { LossKind } from '../../hydraulics/input';
import { exceedsLimit } from '../../units/compare';
import type { DecimalSeparator } from '../../units/numberLocale';
import { createQuantity, isBlank, type Quantity } from '../../units/quantity';
import { DEFAULT_UNITS, type UnitChoices } from '../../units/units';
import { SYSTEM_ID, type PipeDocument, type SystemDocument } from '../document';
import { addDevice, type DevicePlacement, type NewDevice } from '../edits/deviceEdits';
import { clearFields } from '../edits/fieldEdits';
import { addOutlet } from '../edits/outletEdits';
import { mergeChanges, updateOutlet, updateSystem } from '../edits/update';
import { readField } from '../fieldValues';
import { findOutlet, getLastPipe } from '../tree';
import { createCountFields } from '../fields';
import { migrateFields } from './fieldsV1';
import { migrateFixtureLists } from './fixtureListsV1';
import { draftSchemaV1, type DraftPipeV1, type DraftV1 } from './schemasV1';

// Ids are fixed, so that migrating the same value twice gives equal documents.

const LOSS_KINDS_BY_NAME = new Map<string, LossKind>([
  ['Meter', 'meter'],
  ['Backflow preventer', 'backflow'],
  ['Softener', 'softener'],
  ['Filter', 'filter'],
]);
const FLOW_DECIMAL_COUNT = 6;

export function getPipeIdV1(index: number): string {
  return `pipe-${index + 1}`;
}

function migratePipe(pipe: DraftPipeV1, index: number, separator: DecimalSeparator): PipeDocument {
  const { materialId, pipeTypeId, jointTypeId, nominalSizeIn, fixtureDemand } = pipe;
  const fields = migrateFields(
    {
      // The text of a flow from fixtures was rounded, and the calculation used the exact value.
      flow: fixtureDemand?.demandGpm
        ? createQuantity(fixtureDemand.demandGpm, pipe.flow.unit, separator, FLOW_DECIMAL_COUNT)
        : pipe.flow,
      diameter: nominalSizeIn === null ? pipe.diameter : undefined,
      length: pipe.length,
      rise: pipe.elevation,
      extraLength: pipe.extraLength,
      cValue: pipe.cValue,
      roughness: pipe.roughness,
      ...createCountFields('fitting', pipe.fittingCounts),
    },
    separator,
  );
  const parentId = index === 0 ? null : getPipeIdV1(index - 1);
  return mergeChanges<PipeDocument>(
    { id: getPipeIdV1(index), parentId, materialId, pipeTypeId, jointTypeId, fields },
    {
      sizeId: nominalSizeIn === null ? undefined : formatTradeSize(nominalSizeIn),
      isDrop: pipe.isDrop,
    },
  );
}

function migrateUnits({ segments: [pipe], temperature, supply, equipment }: DraftV1): UnitChoices {
  return mergeChanges(DEFAULT_UNITS[pipe?.length.unit === 'm' ? 'si' : 'us'], {
    ...(pipe && { flow: pipe.flow.unit, diameter: pipe.diameter.unit }),
    ...(equipment.fields.tankVolume && { volume: equipment.fields.tankVolume.unit }),
    temperature: temperature.unit,
    pressure: supply.pressure.unit,
  });
}

/** Where the Supply screen had no pressure, an equipment screen held its own copy. */
function selectPressure(own: Quantity, copy: Quantity | undefined): Quantity | undefined {
  return isBlank(own) ? copy : own;
}

function createTank({ equipment }: DraftV1, separator: DecimalSeparator): NewDevice {
  const { cutIn, cutOut, precharge, tankVolume, runTime, pumpFlow } = equipment.fields;
  return {
    id: 'tank',
    kind: 'tank',
    switchSetting: equipment.switchSetting,
    ...(equipment.isExistingTank && { isExistingTank: true }),
    fields: migrateFields({ cutIn, cutOut, precharge, tankVolume, runTime, pumpFlow }, separator),
  };
}

/**
 * The pipes from a well's pump to its tank all carry one flow, so the tank goes before the first
 * change of flow. Undefined on a main, where the default placement is directly after the pump.
 */
function findWellTankPlacement(document: SystemDocument): DevicePlacement | undefined {
  if (document.system.sourceKind !== 'open') return undefined;
  const flowsGpm = document.pipes.map((pipe) => readField(document, pipe, 'flow'));
  const changeIndex = flowsGpm.findIndex((flowGpm) => flowGpm !== flowsGpm[0]);
  return changeIndex === -1 ? undefined : { pipeId: getPipeIdV1(changeIndex - 1), position: 'end' };
}

/** A required pressure equal to the cut-out meant that the run ends at the tank. */
function addTank(document: SystemDocument, draft: DraftV1, outletId: string): SystemDocument {
  const tank = createTank(draft, document.decimalSeparator);
  const end = { pipeId: getLastPipe(document).id, position: 'end' } as const;
  const cutOutPsi =
    tank.switchSetting === 'custom'
      ? readField(document, { fields: {}, ...tank, ...end }, 'cutOut')
      : Number(tank.switchSetting?.split('/')[1]);
  const outlet = findOutlet(document, outletId);
  const requiredPsi = outlet ? readField(document, outlet, 'requiredPressure') : null;
  // The two may have been typed in different units.
  const isCutOut =
    cutOutPsi !== null &&
    requiredPsi !== null &&
    !exceedsLimit(Math.abs(cutOutPsi - requiredPsi), 0.1);
  return isCutOut
    ? addDevice(clearFields(document, outletId, ['requiredPressure']), tank, end)
    : addDevice(document, tank, findWellTankPlacement(document));
}

function addDevices(document: SystemDocument, draft: DraftV1, outletId: string): SystemDocument {
  const separator = document.decimalSeparator;
  const { includedKinds, fields } = draft.equipment;
  let migrated = document;
  draft.supply.devices.forEach(({ name, loss }, index) => {
    const lossKind = LOSS_KINDS_BY_NAME.get(name);
    migrated = addDevice(migrated, {
      id: `loss-${index + 1}`,
      kind: 'loss',
      ...(lossKind ? { lossKind } : name !== '' && { name }),
      fields: migrateFields({ loss }, separator),
    });
  });
  if (includedKinds.includes('pump')) {
    const pumpFields = migrateFields({ efficiency: fields.efficiency }, separator);
    migrated = addDevice(migrated, { id: 'pump', kind: 'pump', fields: pumpFields });
  }
  if (includedKinds.includes('tank')) migrated = addTank(migrated, draft, outletId);
  if (includedKinds.includes('valve')) {
    const valveFields = migrateFields({ falloff: fields.falloff }, separator);
    migrated = addDevice(migrated, { id: 'valve', kind: 'valve', fields: valveFields });
  }
  return migrated;
}

function addRequiredPressure(
  document: SystemDocument,
  { supply, equipment }: DraftV1,
  outletId: string,
): SystemDocument {
  const copy = equipment.includedKinds.length > 0 ? equipment.fields.requiredPressure : undefined;
  const requiredFixtureId = findFixturePressure(supply.requiredFixtureId)?.id;
  const typed = requiredFixtureId
    ? {}
    : migrateFields(
        { requiredPressure: selectPressure(supply.required, copy) },
        document.decimalSeparator,
      );
  if (!requiredFixtureId && !typed.requiredPressure) return document;
  const withOutlet = addOutlet(document, outletId, getLastPipe(document).id);
  const fields = { ...findOutlet(withOutlet, outletId)?.fields, ...typed };
  return updateOutlet(withOutlet, outletId, { requiredFixtureId, fields });
}

/** The pump screen's supply and the valve screen's highest supply were never compared. */
function orderSupplyPressures(document: SystemDocument): SystemDocument {
  const { system } = document;
  const lowestPsi = readField(document, system, 'lowestPressure') ?? 0;
  const highestPsi = readField(document, system, 'highestPressure') ?? Infinity;
  if (!exceedsLimit(lowestPsi, highestPsi)) return document;
  const { lowestPressure, highestPressure } = system.fields;
  return updateSystem(document, {
    fields: { ...system.fields, lowestPressure: highestPressure, highestPressure: lowestPressure },
  });
}

export function createDocumentFromV1(draft: DraftV1, separator: DecimalSeparator): SystemDocument {
  const { supply, equipment } = draft;
  const copies = equipment.includedKinds.length > 0 ? equipment.fields : {};
  const systemFields = {
    temperature: draft.temperature,
    lowestPressure: selectPressure(supply.pressure, copies.supplyPressure),
    highestPressure: equipment.includedKinds.includes('valve') ? copies.highestSupply : undefined,
  };
  let document: SystemDocument = {
    decimalSeparator: separator,
    units: migrateUnits(draft),
    system: {
      id: SYSTEM_ID,
      sourceKind: 'main',
      method: draft.method,
      demandMethod: 'ipc',
      fields: migrateFields(systemFields, separator),
    },
    pipes: draft.segments.map((pipe, index) => migratePipe(pipe, index, separator)),
    devices: [],
    outlets: [],
  };

  if (isBlank(supply.pressure)) document = orderSupplyPressures(document);
  if (readField(document, document.system, 'lowestPressure') === 0) {
    document = updateSystem(clearFields(document, SYSTEM_ID, ['lowestPressure']), {
      sourceKind: 'open',
    });
  }
  draft.segments.forEach((pipe, index) => {
    document = migrateFixtureLists(document, getPipeIdV1(index), pipe);
  });
  const outletId = document.outlets.find(({ isReference }) => !isReference)?.id ?? 'outlet';
  return addDevices(addRequiredPressure(document, draft, outletId), draft, outletId);
}

/** @throws ValiError if `oldValue` is not a draft of format 1. */
export function migrateDraftFromV1(oldValue: unknown, separator: DecimalSeparator): SystemDocument {
  return createDocumentFromV1(v.parse(draftSchemaV1, oldValue), separator);
}
