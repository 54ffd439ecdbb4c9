import { useState, type ReactElement } from 'react';

import { SYSTEM_ID } from '../../../lib/calculation/document';
import type { DemandMethod } from '../../../lib/demand/types';
import { MAX_VELOCITY_FPS } from '../../../lib/hydraulics/pipeLoss';
import { createAmount, formatAmount } from '../../../lib/units/amount';
import { useDocument } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Card, ListCard } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Caption } from '../../ui/Text';
import { DemandMethodControl } from '../DemandMethodControl';
import { useCalculationFormat } from '../useCalculationFormat';

const METHOD_CAPTIONS: Record<DemandMethod, string> = {
  ipc: 'Fixture units of the International Plumbing Code.',
  upc: 'Fixture units of the Uniform Plumbing Code.',
  iapmo:
    'The Water Demand Calculator’s method, for dwellings. In a building of several, mark each dwelling on its pipe.',
};

function DemandMethodCard(): ReactElement {
  const method = useDocument(({ system }) => system.demandMethod);
  return (
    <Card title="Peak demand">
      <DemandMethodControl />
      <Caption>{METHOD_CAPTIONS[method]} The fixtures stay as entered when this changes.</Caption>
    </Card>
  );
}

function VelocityLimitCard(): ReactElement {
  const maxVelocity = formatAmount(
    createAmount('velocityLimit', MAX_VELOCITY_FPS),
    useCalculationFormat(),
  );
  return (
    <Card title="Design velocity">
      <FieldPair>
        <DocumentField ownerId={SYSTEM_ID} name="coldVelocityLimit" hasNextField />
        <DocumentField ownerId={SYSTEM_ID} name="hotVelocityLimit" />
      </FieldPair>
      <Caption>
        Your own lower limits. A faster pipe gets a warning, and sizing keeps under them. Above{' '}
        {maxVelocity} a pipe always fails.
      </Caption>
    </Card>
  );
}

/** Optional system settings. With `isCollapsible` they are collapsed until pressed or set. */
export function DesignSettings({ isCollapsible }: { isCollapsible: boolean }): ReactElement {
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const hasValue = useDocument(({ system: { fields } }) =>
    Boolean(fields.fittingAllowance ?? fields.coldVelocityLimit ?? fields.hotVelocityLimit),
  );
  const [isOpen, setIsOpen] = useState(!isCollapsible);
  if (hasValue && !isOpen) setIsOpen(true);

  if (!isOpen) {
    return (
      <ListCard>
        <ListRow
          title="More settings"
          subtitle="Plumbing code, fitting allowance, velocity limits"
          trailing={<Icon name="chevron-down" color="textSecondary" />}
          aria-expanded={false}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
    );
  }
  return (
    <>
      {!isLoop && <DemandMethodCard />}
      <Card>
        <DocumentField
          ownerId={SYSTEM_ID}
          name="fittingAllowance"
          isInline
          placeholder="0"
          helperText="Added to each pipe’s length, in place of counting fittings. A pipe with its own count uses that."
        />
      </Card>
      <VelocityLimitCard />
    </>
  );
}
