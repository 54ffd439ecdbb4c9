import { HOSE_BIBB_ID } from '../../catalog/fixtures';
import type { MaterialId } from '../../catalog/materials';
import { METERS } from '../../catalog/meters';
import type { UnitSystem } from '../../units/units';
import { getDefaultMaterial } from '../createDocument';
import type { SystemDocument } from '../document';
import { addHotSide } from '../edits/hotSide';
import { updateDevice, updateSystem } from '../edits/update';
import { evaluateDocument } from '../evaluateDocument';
import { TemplateBuilder, type FixtureCounts } from './templateBuilder';
import type { TemplateCounts, TemplateKind } from './templates';

export interface TemplateOptions {
  kind: TemplateKind;
  counts: TemplateCounts;
  materialId: MaterialId;
  unitSystem: UnitSystem;
}

const HALF_BATH = { 'water-closet-flush-tank-private': 1, 'lavatory-private': 1 };
const FULL_BATH = { 'bathtub-private': 1, ...HALF_BATH };
const KITCHEN = { 'kitchen-sink-private': 1, 'dishwasher-private': 1 };
const LAUNDRY = { 'washing-machine-8-lb-private': 1 };

/** The first meter offered is at least 3/4 in, and runs at no more than this share of its maximum. */
const MIN_METER_SIZE_IN = 0.75;
const MAX_METER_LOAD = 0.8;

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function listNames(name: string, count: number): string[] {
  return count === 1 ? [name] : listNumbers(count).map((number) => `${name} ${number}`);
}

function addRooms(
  builder: TemplateBuilder,
  parentId: string,
  names: string[],
  fixtures: FixtureCounts,
): void {
  // A shower is both the highest fixture and one that requires the most pressure.
  const overrides = fixtures === FULL_BATH ? { isRiseRequired: true } : {};
  for (const name of names) builder.addRoom(parentId, name, fixtures, overrides);
}

function addService(builder: TemplateBuilder): string {
  const pipeId = builder.addPipe(null, 'Service', { isService: true, isRiseRequired: true });
  builder.addDevice(
    { kind: 'loss', lossKind: 'meter', meterSizeIn: MIN_METER_SIZE_IN },
    { pipeId, position: 'inlet' },
  );
  return pipeId;
}

function addRiser(builder: TemplateBuilder, parentId: string, floor: number): string {
  return builder.addPipe(parentId, `Riser to floor ${floor}`, { isRiseRequired: true });
}

/** Full bathrooms fill the upper floors from the top, so that every riser serves one. */
function addHouse(builder: TemplateBuilder, parentId: string, counts: TemplateCounts): void {
  const { floors, fullBaths, halfBaths, hoseBibbs } = counts;
  let feedId = builder.addPipe(parentId, 'Main', { isDwelling: true });
  addRooms(builder, feedId, listNames('Hose bibb', hoseBibbs), { [HOSE_BIBB_ID]: 1 });
  builder.addRoom(feedId, 'Kitchen', KITCHEN);
  builder.addRoom(feedId, 'Laundry', LAUNDRY);
  addRooms(builder, feedId, listNames('Half bath', halfBaths), HALF_BATH);

  const getFloor = (bathIndex: number): number => floors - (bathIndex % Math.max(1, floors - 1));
  for (const floor of listNumbers(floors)) {
    if (floor > 1) feedId = addRiser(builder, feedId, floor);
    const names = listNames('Bathroom', fullBaths).filter((_, index) => getFloor(index) === floor);
    addRooms(builder, feedId, names, FULL_BATH);
  }
}

function addApartments(builder: TemplateBuilder, parentId: string, counts: TemplateCounts): void {
  const { floors, unitsPerFloor, fullBaths } = counts;
  const baths = Object.fromEntries(Object.keys(FULL_BATH).map((id) => [id, fullBaths]));
  const fields =
    unitsPerFloor > 1
      ? { repeatCount: { text: String(unitsPerFloor), unit: 'none' as const } }
      : {};
  let feedId = builder.addPipe(parentId, 'Main');
  for (const floor of listNumbers(floors)) {
    if (floor > 1) feedId = addRiser(builder, feedId, floor);
    builder.addRoom(
      feedId,
      `Floor ${floor} apartment`,
      { ...baths, ...KITCHEN, ...LAUNDRY },
      { isDwelling: true, isRiseRequired: true, fields },
    );
  }
}

function addWell(builder: TemplateBuilder, unitSystem: UnitSystem): string {
  const dropPipeId = builder.addPipe(null, 'Drop pipe', {
    ...getDefaultMaterial('pvc', unitSystem),
    isRiseRequired: true,
  });
  const lineId = builder.addPipe(dropPipeId, 'Line to the tank', {
    ...getDefaultMaterial('hdpe', unitSystem),
    isRiseRequired: true,
    isService: true,
  });
  builder.addDevice({ kind: 'pump' }, { pipeId: dropPipeId, position: 'inlet' });
  builder.addDevice({ kind: 'tank' }, { pipeId: lineId, position: 'end' });
  return lineId;
}

function addGravityLine(builder: TemplateBuilder, { counts, unitSystem }: TemplateOptions): void {
  const lineId = builder.addPipe(null, 'Line from the tank', {
    ...getDefaultMaterial('hdpe', unitSystem),
    isDrop: true,
    isRiseRequired: true,
  });
  addRooms(builder, lineId, listNames('Hose bibb', counts.hoseBibbs), { [HOSE_BIBB_ID]: 1 });
  addRooms(builder, lineId, listNames('Bathroom', counts.fullBaths), FULL_BATH);
}

function selectMeterSize(document: SystemDocument): SystemDocument {
  const flowGpm = evaluateDocument(document).pipeFlows[0]?.flowGpm ?? 0;
  const meter =
    METERS.find(
      ({ sizeIn, maxFlowGpm }) =>
        sizeIn >= MIN_METER_SIZE_IN && flowGpm <= maxFlowGpm * MAX_METER_LOAD,
    ) ?? METERS.at(-1);
  const device = document.devices.find(({ lossKind }) => lossKind === 'meter');
  return device ? updateDevice(document, device.id, { meterSizeIn: meter?.sizeIn }) : document;
}

/** `emptyDocument` gives the units and the methods. Lengths and pressures are left for the user. */
export function createFromTemplate(
  emptyDocument: SystemDocument,
  options: TemplateOptions,
): SystemDocument {
  const { kind, counts, materialId, unitSystem } = options;
  const sourceKind = kind === 'well' || kind === 'gravity' ? 'open' : 'main';
  const builder = new TemplateBuilder(
    updateSystem(emptyDocument, { sourceKind }),
    getDefaultMaterial(materialId, unitSystem),
  );
  switch (kind) {
    case 'house':
      addHouse(builder, addService(builder), counts);
      return selectMeterSize(addHotSide(builder.document));
    case 'apartments':
      addApartments(builder, addService(builder), counts);
      return selectMeterSize(addHotSide(builder.document));
    case 'well':
      addHouse(builder, addWell(builder, unitSystem), counts);
      return addHotSide(builder.document);
    case 'gravity':
      addGravityLine(builder, options);
      return builder.document;
  }
}
