import { findFixturePressure } from '../../catalog/fixturePressures';
import { DEMAND_METHOD_LABELS, DEMAND_METHODS } from '../../demand/types';
import type { OutletInput } from '../../hydraulics/input';
import type { OutletDocument } from '../document';
import type { FieldReader } from '../fieldReader';

type OutletReader = FieldReader<OutletDocument>;

/** Fixture units, or gpm under IAPMO. A load typed under one method is asked for again by another. */
function readTypedLoad(reader: OutletReader): number {
  const method = reader.document.system.demandMethod;
  const typedMethod = DEMAND_METHODS.find((other) => reader.hasText(`${other}Load`));
  if (typedMethod === undefined || reader.owner.isReference)
    return reader.readOptional(`${method}Load`) ?? 0;

  const request =
    method === 'iapmo'
      ? 'IAPMO has no fixture units: enter its peak flow, or 0 and count its fixtures'
      : `Enter its ${DEMAND_METHOD_LABELS[method]} fixture units`;
  return reader.readRequired(
    `${method}Load`,
    `This load was typed under ${DEMAND_METHOD_LABELS[typedMethod]}. ${request}.`,
  );
}

export function readOutlet(reader: OutletReader): OutletInput {
  const outlet = reader.owner;
  const isIapmo = reader.document.system.demandMethod === 'iapmo';
  const name = reader.readName(outlet.name);
  const fixtureCounts = reader.readFamily('fixture');
  const typedLoad = readTypedLoad(reader);
  const requiredFixture = findFixturePressure(outlet.requiredFixtureId ?? null);
  return {
    id: outlet.id,
    name,
    pipeId: outlet.pipeId,
    hotPipeId: outlet.hotPipeId ?? null,
    supplyKind: outlet.supplyKind ?? 'total',
    fixtureCounts,
    typedFixtureUnits: isIapmo ? 0 : typedLoad,
    hasTypedFlushometers: outlet.hasFlushometers === true && !isIapmo && typedLoad > 0,
    continuousFlowGpm: (reader.readOptional('continuousFlow') ?? 0) + (isIapmo ? typedLoad : 0),
    requiredPsi: requiredFixture?.pressurePsi ?? reader.readOptional('requiredPressure'),
    requiredFixtureId: requiredFixture?.id ?? null,
    isReference: outlet.isReference === true,
  };
}

/** An outlet that was opened and left empty is not part of the system. */
export function hasContent(outlet: OutletInput): boolean {
  return (
    Object.keys(outlet.fixtureCounts).length > 0 ||
    outlet.typedFixtureUnits > 0 ||
    outlet.continuousFlowGpm > 0 ||
    outlet.requiredPsi !== null
  );
}
