import * as v from 'valibot';

import { MATERIALS } from '../../catalog/materials';
import { formatFieldText } from '../../units/formatNumber';
import { createQuantity, type Quantity } from '../../units/quantity';
import type { Unit } from '../../units/units';
import { evaluateDocument } from '../evaluateDocument';
import { parseDocument } from '../parseDocument';
import { createSummary, isSameOutcome } from '../summary';
import { createDocumentFromV1 } from './draftV1';
import { createResultFromV1 } from './resultV1';
import {
  recordSchemaV1,
  type DraftPipeV1,
  type DraftV1,
  type RecordPipeV1,
  type RecordV1,
} from './schemasV1';

// A record of format 1 holds numbers. They are written as the text of a draft, which is migrated.

function createText(baseValue: number | null, unit: Unit): Quantity {
  return createQuantity(baseValue, unit, '.');
}

function createDraftPipe(pipe: RecordPipeV1): DraftPipeV1 {
  const material = MATERIALS[pipe.materialId];
  return {
    ...pipe,
    flow: createText(pipe.flowGpm, pipe.flowUnit),
    diameter: createText(pipe.diameterIn, pipe.diameterUnit),
    length: createText(pipe.lengthFt, pipe.lengthUnit),
    isDrop: pipe.elevationRiseFt < 0,
    elevation: createText(Math.abs(pipe.elevationRiseFt) || null, pipe.elevationUnit),
    extraLength: createText(pipe.extraLengthFt || null, pipe.extraLengthUnit),
    cValue: createText(pipe.cValue === material.c ? null : pipe.cValue, 'none'),
    roughness: createText(
      pipe.roughnessMm === material.roughnessMm ? null : pipe.roughnessMm,
      'roughnessMm',
    ),
    fittingCounts: Object.fromEntries(
      Object.entries(pipe.fittingCounts).map(([id, count]) => [id, String(count)]),
    ),
  };
}

function createDraftEquipment({ equipment }: RecordV1): DraftV1['equipment'] {
  const { tank, entries } = equipment;
  const switchSetting = (['20/40', '30/50', '40/60'] as const).find(
    (setting) => setting === `${tank?.cutInPsi}/${tank?.cutOutPsi}`,
  );
  return {
    includedKinds: (['pump', 'valve', 'tank'] as const).filter((kind) => equipment[kind]),
    switchSetting: switchSetting ?? 'custom',
    isExistingTank: typeof tank?.existingVolumeGal === 'number',
    fields: Object.fromEntries(
      Object.entries(entries).map(([name, { value, unit }]) => [
        name,
        { text: formatFieldText(value, '.'), unit },
      ]),
    ),
  };
}

function createDraft(record: RecordV1): DraftV1 {
  return {
    segments: record.segments.map(createDraftPipe),
    method: record.method,
    temperature: createText(record.tempF, record.tempUnit),
    supply: {
      pressure: createText(record.supplyPressurePsi, record.supplyPressureUnit),
      devices: record.deviceLosses.map(({ name, pressureLossPsi, unit }) => ({
        name,
        loss: createText(pressureLossPsi, unit),
      })),
      required: createText(record.requiredPressurePsi, record.requiredPressureUnit),
      requiredFixtureId: record.requiredFixtureId,
    },
    equipment: createDraftEquipment(record),
  };
}

/** @throws ValiError if `oldValue` is not a record of format 1. */
export function migrateRecordFromV1(oldValue: unknown): unknown {
  const record = v.parse(recordSchemaV1, oldValue);
  const document = createDocumentFromV1(createDraft(record), '.');
  const result = createResultFromV1(record, parseDocument(document).input);
  const isOutdated = !isSameOutcome(result, evaluateDocument(document).result);
  const summary = { ...createSummary(result), ...(isOutdated && { isOutdated }) };
  const { id, name, notes, createdAt, updatedAt } = record;
  return { id, name, notes, projectId: null, createdAt, updatedAt, summary, document, result };
}
