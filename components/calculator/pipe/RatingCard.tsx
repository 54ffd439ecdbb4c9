import type { ReactElement } from 'react';

import { readPipeSize } from '../../../lib/calculation/fieldValues';
import { findPressureRatingPsi, isPlastic } from '../../../lib/catalog/pressureRatings';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { usePipeValue } from '../usePipeValue';

/** The rating printed on a plastic pipe. Other materials are not checked against one. */
export function RatingCard({ pipeId }: { pipeId: string }): ReactElement | null {
  const isShown = usePipeValue(
    pipeId,
    ({ materialId, fields }) => isPlastic(materialId) || fields.rating !== undefined,
  );
  const listedPsi = usePipeValue(pipeId, (pipe) =>
    findPressureRatingPsi(pipe.pipeTypeId, readPipeSize(pipe)?.id ?? null),
  );
  if (!isShown) return null;
  return (
    <Card>
      <DocumentField
        ownerId={pipeId}
        name="rating"
        isInline
        placeholderValue={listedPsi}
        helperText="The cold-water rating printed on the pipe, if it differs from its standard’s. It is lowered for warm water."
      />
    </Card>
  );
}
