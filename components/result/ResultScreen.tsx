import { useMemo, useRef, useState, type ReactElement } from 'react';

import type { CalculationResult } from '../../lib/hydraulics/types';
import { createDefaultTitle } from '../../lib/report/descriptions';
import type { CalculationDetails } from '../../lib/storage/calculationSchema';
import { EquipmentList } from '../equipment/EquipmentList';
import { useEquipment } from '../equipment/useEquipment';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Screen, type ScreenScrollView } from '../ui/Screen';
import { ActionBar, type BarAction } from './ActionBar';
import { AdBanner } from './AdBanner';
import { CompareSheet } from './CompareSheet';
import { DetailsSheet } from './DetailsSheet';
import { ResultContent } from './ResultContent';
import { useReportActions } from './useReportActions';
import { useRunActions, type RunActions } from './useRunActions';
import { useSaveCalculation } from './useSaveCalculation';
import { WithCalculation } from './WithCalculation';

const NO_DETAILS: CalculationDetails = { name: null, notes: null };

interface Props {
  result: CalculationResult;
  actions: RunActions;
}

/** Holds the state of its sheets, so that opening one does not render the result again. */
function ResultFooter({ result, actions }: Props): ReactElement {
  const { equipment } = useEquipment(result);
  const { savedCalculation, saveCalculation } = useSaveCalculation(result, equipment);
  const [details, setDetails] = useState(NO_DETAILS);
  const [openSheet, setOpenSheet] = useState<'save' | 'compare' | null>(null);
  const reportActions = useReportActions({
    ...(savedCalculation ?? { ...result, ...NO_DETAILS, createdAt: null }),
    equipment,
  });
  const compareAction: BarAction = {
    label: 'Compare method',
    shortLabel: 'Compare',
    icon: 'columns-2',
    onPress: () => setOpenSheet('compare'),
  };
  const isSaved = savedCalculation?.equipment === equipment;

  return (
    <ActionBar actions={[compareAction, ...reportActions]}>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'check' : 'bookmark'}
        variant={isSaved ? 'success' : 'primary'}
        isDisabled={isSaved}
        onPress={() => setOpenSheet('save')}
      />
      {openSheet === 'save' && (
        <Overlay>
          <DetailsSheet
            title="Save calculation"
            namePlaceholder={createDefaultTitle(result)}
            initialDetails={details}
            onSave={saveCalculation}
            onClose={(typedDetails) => {
              setDetails(typedDetails);
              setOpenSheet(null);
            }}
          />
        </Overlay>
      )}
      {openSheet === 'compare' && (
        <Overlay>
          <CompareSheet
            result={result}
            onApplyMethod={actions.applyMethod}
            onClose={() => setOpenSheet(null)}
          />
        </Overlay>
      )}
    </ActionBar>
  );
}

/** Of all the equipment, only the pump's boost changes the result, so only that renders it again. */
function LiveResultContent({ result, actions }: Props): ReactElement {
  const boostPsi = useEquipment(result).equipment.pump?.boostPsi ?? 0;
  const boostedRun = useMemo(
    () => ({ ...result, equipment: { pump: { boostPsi } } }),
    [result, boostPsi],
  );
  return useMemo(
    () => (
      <ResultContent
        result={boostedRun}
        actions={actions}
        equipment={<EquipmentList result={result} />}
      />
    ),
    [boostedRun, actions, result],
  );
}

function ResultView({ result }: { result: CalculationResult }): ReactElement {
  const scrollView = useRef<ScreenScrollView>(null);
  const actions = useRunActions(() => scrollView.current?.scrollTo({ y: 0 }));

  return (
    <Screen
      scrollRef={scrollView}
      banner={<AdBanner />}
      footer={<ResultFooter result={result} actions={actions} />}
    >
      <LiveResultContent result={result} actions={actions} />
    </Screen>
  );
}

export function ResultScreen(): ReactElement {
  return <WithCalculation view={ResultView} />;
}
