import type { ReactElement } from 'react';

import { DocumentField } from '../../fields/DocumentField';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { Screen } from '../../ui/Screen';
import { CalculatorActions } from '../CalculatorActions';
import { MethodCard } from '../MethodCard';
import { DiameterField } from '../pipe/DiameterField';
import { MaterialPicker } from '../pipe/MaterialPicker';
import { SizePicker } from '../pipe/SizePicker';
import { TradeSizeHint } from '../pipe/TradeSizeHint';
import { FlowCard } from './FlowCard';
import { OptionsCard } from './OptionsCard';
import { VelocityFooter } from './VelocityFooter';

/** The Calculator while the system is one pipe. */
export function SinglePipeForm({ pipeId }: { pipeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const detailsItem = {
    label: 'Pipe details',
    subtitle: 'Name, equipment, building service',
    icon: 'pencil',
    onPress: () => navigation.navigate('Pipe', { pipeId }),
  } as const;

  return (
    <Screen
      title="Calculator"
      titleAccessory={<CalculatorActions items={[detailsItem]} />}
      footer={<VelocityFooter />}
    >
      <FlowCard pipeId={pipeId} />
      <Card isCompact>
        <MaterialPicker pipeId={pipeId} />
        <SizePicker pipeId={pipeId} hasAutoChip={false} />
        <FieldPair>
          <DiameterField pipeId={pipeId} />
          <DocumentField ownerId={pipeId} name="length" />
        </FieldPair>
        <TradeSizeHint pipeId={pipeId} />
      </Card>
      <MethodCard />
      <OptionsCard pipeId={pipeId} />
    </Screen>
  );
}
