import { useRef, type ReactElement } from 'react';

import { addSegment, clearForm } from '../../lib/form/runEdits';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { TextButton } from '../ui/Button';
import { Screen, type ScreenScrollView } from '../ui/Screen';
import { CalculatorFooter } from './CalculatorFooter';
import { FlowCard } from './FlowCard';
import { MethodCard } from './MethodCard';
import { PipeCard } from './PipeCard';
import { PipeStrip } from './PipeStrip';
import { RunOptionsCard } from './RunOptionsCard';
import { useInsertPipe } from './useInsertPipe';

export function CalculatorScreen(): ReactElement {
  const { editFormWithUndo, decimalSeparator } = useCalculatorForm();
  const scrollView = useRef<ScreenScrollView>(null);
  const insertPipe = useInsertPipe();

  function addPipe(): void {
    if (insertPipe(addSegment)) scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title="Calculator"
      titleAccessory={
        <TextButton
          label="Clear"
          onPress={() =>
            editFormWithUndo('Form cleared', (values) => clearForm(values, decimalSeparator))
          }
        />
      }
      footer={<CalculatorFooter />}
      scrollRef={scrollView}
    >
      <PipeStrip onAddPipe={addPipe} />
      <FlowCard />
      <PipeCard />
      <MethodCard />
      <RunOptionsCard onAddPipe={addPipe} />
    </Screen>
  );
}
