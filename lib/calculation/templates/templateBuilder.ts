import { createId, createPipe, type PipeMaterial } from '../createDocument';
import { AUTO_SIZE_ID, type PipeDocument, type SystemDocument } from '../document';
import { addDevice, type DevicePlacement, type NewDevice } from '../edits/deviceEdits';
import { createCountFields } from '../fields';

/** Count by fixture id. */
export type FixtureCounts = Record<string, number>;

/** Collects the named, Auto-sized pipes of a template. None of them has a length. */
export class TemplateBuilder {
  document: SystemDocument;

  constructor(
    emptyDocument: SystemDocument,
    private readonly material: PipeMaterial,
  ) {
    this.document = { ...emptyDocument, pipes: [] };
  }

  /** Returns the new pipe's id. */
  addPipe(parentId: string | null, name: string, overrides: Partial<PipeDocument> = {}): string {
    const pipe = {
      ...createPipe(this.material),
      parentId,
      name,
      sizeId: AUTO_SIZE_ID,
      ...overrides,
    };
    this.document = { ...this.document, pipes: [...this.document.pipes, pipe] };
    return pipe.id;
  }

  /** Adds a pipe that ends in an outlet. */
  addRoom(
    parentId: string,
    name: string,
    fixtureCounts: FixtureCounts,
    overrides: Partial<PipeDocument> = {},
  ): void {
    const pipeId = this.addPipe(parentId, name, overrides);
    const outlet = { id: createId(), pipeId, fields: createCountFields('fixture', fixtureCounts) };
    this.document = { ...this.document, outlets: [...this.document.outlets, outlet] };
  }

  addDevice(device: Omit<NewDevice, 'id'>, placement: DevicePlacement): void {
    this.document = addDevice(this.document, { id: createId(), ...device }, placement);
  }
}
