import { useState, type ReactElement } from 'react';

import { selectRequiredFixture } from '../../lib/calculation/edits/outletEdits';
import { findFixturePressure, FIXTURE_PRESSURES } from '../../lib/catalog/fixturePressures';
import { createAmount } from '../../lib/units/amount';
import { formatPhrase, phrase } from '../../lib/units/phrase';
import { useDocumentActions, useDocumentState } from '../../providers/DocumentProvider';
import { useEndOutlet } from '../../providers/useEndOutlet';
import { DocumentField } from '../fields/DocumentField';
import { OptionSheet } from '../ui/OptionSheet';
import { LabelButton } from './LabelButton';
import { findFixturePressurePsi } from './summaries';
import { useCalculationFormat } from './useCalculationFormat';

interface Props {
  pipeId: string;
  /** Defaults to the outlet at the end of `pipeId`. */
  outletId?: string;
}

export function RequiredPressureField({ pipeId, outletId: requestedId }: Props): ReactElement {
  const format = useCalculationFormat();
  const { editDocument } = useDocumentActions();
  const { outletId, outlet, prepare } = useEndOutlet(pipeId, requestedId);
  const fixturePsi = useDocumentState(
    ({ document }) => (outlet && findFixturePressurePsi(document, outlet)) ?? null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickedFixture = findFixturePressure(outlet?.requiredFixtureId ?? null);
  const defaultHelperText =
    fixturePsi === null
      ? 'At the fixture, while it runs.'
      : 'Empty uses the most that these fixtures need.';

  return (
    <>
      <DocumentField
        ownerId={outletId}
        name="requiredPressure"
        prepare={prepare}
        placeholderValue={fixturePsi}
        helperText={pickedFixture ? `${pickedFixture.label} (IPC Table 604.3)` : defaultHelperText}
        labelAccessory={
          <LabelButton
            label="Pick by fixture"
            icon="shower-head"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title="Fixture"
          options={FIXTURE_PRESSURES.map(({ id, label, pressurePsi, flowGpm }) => ({
            id,
            title: label,
            subtitle: formatPhrase(
              phrase`${createAmount('pressureSetting', pressurePsi)} at ${createAmount('flow', flowGpm)}`,
              format,
            ),
          }))}
          selectedId={pickedFixture?.id ?? null}
          onSelect={(id) =>
            editDocument('Change Pressure needed', (document) =>
              selectRequiredFixture(prepare(document), outletId, id),
            )
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
