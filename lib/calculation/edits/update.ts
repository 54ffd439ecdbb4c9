import {
  SYSTEM_ID,
  type DeviceDocument,
  type FieldOwner,
  type OutletDocument,
  type PipeDocument,
  type SystemDocument,
  type SystemSettings,
} from '../document';

type Changes<Owner> = Partial<Omit<Owner, 'id'>>;

function isEmpty(value: unknown): boolean {
  return value === undefined || value === false || value === '';
}

/** A change to undefined, false or '' removes the key. Returns `owner` if nothing differs. */
export function mergeChanges<Owner extends object>(owner: Owner, changes: Changes<Owner>): Owner {
  const merged = { ...owner } as Record<string, unknown>;
  let hasChanged = false;
  for (const [key, value] of Object.entries(changes)) {
    hasChanged ||= isEmpty(value) ? !isEmpty(merged[key]) : merged[key] !== value;
    if (isEmpty(value)) delete merged[key];
    else merged[key] = value;
  }
  return hasChanged ? (merged as Owner) : owner;
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Changes<Item>,
): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  if (!item) return items;
  const updated = mergeChanges(item, changes);
  if (updated === item) return items;
  const updatedItems = items.slice();
  updatedItems[index] = updated;
  return updatedItems;
}

export function updateSystem(
  document: SystemDocument,
  changes: Changes<SystemSettings>,
): SystemDocument {
  return mergeChanges(document, { system: mergeChanges(document.system, changes) });
}

export function updatePipe(
  document: SystemDocument,
  id: string,
  changes: Changes<PipeDocument>,
): SystemDocument {
  return mergeChanges(document, { pipes: updateItem(document.pipes, id, changes) });
}

export function updateDevice(
  document: SystemDocument,
  id: string,
  changes: Changes<DeviceDocument>,
): SystemDocument {
  return mergeChanges(document, { devices: updateItem(document.devices, id, changes) });
}

export function updateOutlet(
  document: SystemDocument,
  id: string,
  changes: Changes<OutletDocument>,
): SystemDocument {
  return mergeChanges(document, { outlets: updateItem(document.outlets, id, changes) });
}

/** Updates whichever part has `id`. */
export function updateOwner(
  document: SystemDocument,
  id: string,
  changes: Pick<FieldOwner, 'fields'> | { name: string },
): SystemDocument {
  if (id === SYSTEM_ID) return 'fields' in changes ? updateSystem(document, changes) : document;
  return updateOutlet(updateDevice(updatePipe(document, id, changes), id, changes), id, changes);
}

/** Reconnects each side of each outlet to the pipe that `getPipeId` returns for it. */
export function moveOutlets(
  outlets: OutletDocument[],
  getPipeId: (pipeId: string, outlet: OutletDocument) => string,
): OutletDocument[] {
  return outlets.map((outlet) =>
    mergeChanges(outlet, {
      pipeId: getPipeId(outlet.pipeId, outlet),
      hotPipeId: outlet.hotPipeId && getPipeId(outlet.hotPipeId, outlet),
    }),
  );
}

export function swapItems<Item>(items: Item[], first: Item, second: Item): Item[] {
  return items.map((item) => (item === first ? second : item === second ? first : item));
}

export function insertAfter<Item>(items: Item[], anchor: Item, inserted: Item[]): Item[] {
  const index = items.indexOf(anchor) + 1;
  return [...items.slice(0, index), ...inserted, ...items.slice(index)];
}
