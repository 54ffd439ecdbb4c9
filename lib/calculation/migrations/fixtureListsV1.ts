import { exceedsLimit } from '../../units/compare';
import { createQuantity } from '../../units/quantity';
import type { OutletDocument, SystemDocument } from '../document';
import { clearFields } from '../edits/fieldEdits';
import { mergeChanges, updateOutlet } from '../edits/update';
import { readOutletDemand } from '../liveValues';
import { createCountFields } from '../fields';
import { migrateFields } from './fieldsV1';
import type { DraftPipeV1, FixtureDemandV1, FixtureListV1 } from './schemasV1';

function createList(demand: FixtureDemandV1, { decimalSeparator }: SystemDocument): FixtureListV1 {
  return {
    counts: Object.fromEntries(
      Object.entries(demand.fixtureCounts).map(([id, count]) => [id, String(count)]),
    ),
    supplyKind: demand.supplyKind,
    hasExtraFlushometers: demand.hasExtraFlushometers,
    extraUnits: createQuantity(demand.extraFixtureUnits || null, 'wsfu', decimalSeparator),
    continuousFlow: createQuantity(demand.continuousFlowGpm || null, 'gpm', decimalSeparator),
  };
}

/** An unordered description of the outlet's load, for comparing two lists. */
function describeLoad({ fields, supplyKind, hasFlushometers }: OutletDocument): string {
  return JSON.stringify([Object.entries(fields).sort(), supplyKind, hasFlushometers]);
}

function addReferenceList(
  document: SystemDocument,
  id: string,
  pipeId: string,
  list: FixtureListV1,
): SystemDocument {
  const fields = migrateFields(
    {
      ...createCountFields('fixture', list.counts),
      ipcLoad: list.extraUnits,
      continuousFlow: list.continuousFlow,
    },
    document.decimalSeparator,
  );
  const outlet = mergeChanges<OutletDocument>(
    { id, pipeId, fields, isReference: true },
    {
      supplyKind: list.supplyKind === 'total' ? undefined : list.supplyKind,
      hasFlushometers: list.hasExtraFlushometers,
    },
  );
  const isListed = document.outlets.some(
    (other) => other.pipeId === pipeId && describeLoad(other) === describeLoad(outlet),
  );
  if (isListed || Object.keys(fields).length === 0) return document;
  return { ...document, outlets: [...document.outlets, outlet] };
}

/**
 * In format 1 a list set only its own pipe's flow, so that flow becomes a typed one and the list is
 * kept for reference. The last pipe's list stays in use if it gives the same flow today.
 */
export function migrateFixtureLists(
  document: SystemDocument,
  pipeId: string,
  { fixtureDemand, fixtures }: DraftPipeV1,
): SystemDocument {
  const appliedId = `${pipeId}-fixtures`;
  let migrated = document;
  if (fixtureDemand)
    migrated = addReferenceList(migrated, appliedId, pipeId, createList(fixtureDemand, document));
  if (fixtures) migrated = addReferenceList(migrated, `${pipeId}-unused`, pipeId, fixtures);
  if (!fixtureDemand || pipeId !== document.pipes.at(-1)?.id) return migrated;

  const inUse = updateOutlet(migrated, appliedId, { isReference: false });
  const flowGpm = readOutletDemand(inUse, appliedId)?.flowGpm ?? Infinity;
  return exceedsLimit(Math.abs(flowGpm - fixtureDemand.demandGpm), 0)
    ? migrated
    : clearFields(inUse, pipeId, ['flow']);
}
