import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { UNIT_GROUPS, type Unit } from '../../lib/units/units';
import { advanceTime } from '../../test/support/renderApp';
import { renderUi } from '../../test/support/renderUi';
import { getField, pressButton, selectUnit } from '../../test/support/userActions';
import { QuantityField } from './QuantityField';

const onChangeUnit = jest.fn();

function FlowField() {
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<Unit>('gpm');
  return (
    <QuantityField
      label="Flow"
      quantity={{ text, unit }}
      units={UNIT_GROUPS.flow}
      hasFractionKeys
      onChangeText={setText}
      onChangeUnit={(nextUnit) => {
        setUnit(nextUnit);
        onChangeUnit(nextUnit);
      }}
    />
  );
}

beforeEach(async () => {
  onChangeUnit.mockClear();
  await renderUi(<FlowField />);
});

it('links the input to its visible label', () => {
  const label = screen.getByText('Flow', { includeHiddenElements: true });

  expect(label.props.nativeID).toEqual(expect.any(String));
  expect(getField('Flow').props['aria-labelledby']).toBe(label.props.nativeID);
});

it('reports the unit selected in the native picker', async () => {
  await selectUnit('Flow', 'L/s');

  expect(onChangeUnit.mock.calls).toEqual([['lps']]);
});

describe('fraction keys', () => {
  beforeEach(() => fireEvent(getField('Flow'), 'focus'));

  it('append to the text', async () => {
    fireEvent.changeText(getField('Flow'), '12');
    await pressButton(/^Foot mark/);
    await pressButton('Space');

    expect(getField('Flow').props.value).toBe("12' ");
  });

  it('insert at the cursor', async () => {
    fireEvent.changeText(getField('Flow'), '34');
    fireEvent(getField('Flow'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressButton('Fraction slash');

    expect(getField('Flow')).toHaveDisplayValue('3/4');
  });

  it('are removed on blur', () => {
    fireEvent(getField('Flow'), 'blur');

    expect(screen.queryByLabelText('Fraction slash')).toBeNull();
  });
});

if (Platform.OS === 'ios') {
  describe('the unit wheel', () => {
    function getWheel() {
      return screen.getAllByLabelText('Flow unit').filter(({ props }) => props.items)[0];
    }

    /** Sends the event that the native picker emits when it stops on a row. */
    async function turnWheel(unit: Unit): Promise<void> {
      fireEvent(getWheel(), 'change', {
        nativeEvent: { newValue: unit, newIndex: UNIT_GROUPS.flow.indexOf(unit) },
      });
      await advanceTime();
    }

    beforeEach(() => pressButton('Flow unit'));

    it('is not reverted to the previous unit', async () => {
      // PickerIOS sends this native command when `selectedValue` lags its event by a render.
      const { Commands } = jest.requireActual(
        '@react-native-picker/picker/dist/commonjs/RNCPickerNativeComponent',
      );
      const setNativeIndex = jest
        .spyOn(Commands, 'setNativeSelectedIndex')
        .mockReturnValue(undefined);
      await turnWheel('lps');

      expect(setNativeIndex).not.toHaveBeenCalled();
    });

    it('reports only the unit selected last', async () => {
      await turnWheel('lpm');
      await turnWheel('m3h');
      await pressButton('Done');

      expect(onChangeUnit.mock.calls).toEqual([['m3h']]);
    });

    it('reports nothing when it returns to the first unit', async () => {
      await turnWheel('lpm');
      await turnWheel('gpm');
      await pressButton('Close');

      expect(onChangeUnit).not.toHaveBeenCalled();
    });
  });
}
