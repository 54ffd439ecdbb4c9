import { fireEvent } from '@testing-library/react-native';

import { advanceTime } from '../../test/support/renderApp';
import { renderUi } from '../../test/support/renderUi';
import { getButton } from '../../test/support/userActions';
import { Button } from './Button';

it.each([
  ['ignores a second tap at the same position', 150, 300, 0],
  ['accepts a tap at another position', 150, 360, 1],
  ['accepts a tap after 400 ms', 400, 300, 1],
])('%s on another guarded control', async (_description, delayMs, pageY, expectedCallCount) => {
  const onSecondPress = jest.fn();
  await renderUi(
    <>
      <Button label="First" isGuarded onPress={jest.fn()} />
      <Button label="Second" isGuarded onPress={onSecondPress} />
    </>,
  );
  fireEvent.press(getButton('First'), { nativeEvent: { pageX: 100, pageY: 300 } });
  await advanceTime(delayMs);
  fireEvent.press(getButton('Second'), { nativeEvent: { pageX: 100, pageY } });

  expect(onSecondPress).toHaveBeenCalledTimes(expectedCallCount);
});

it('ignores a second tap whose handler is delayed by a slow render', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Delete" isGuarded onPress={onPress} />);
  for (const timestamp of [1000, 1150]) {
    fireEvent.press(getButton('Delete'), { nativeEvent: { pageX: 100, pageY: 300, timestamp } });
    await advanceTime(800);
  }

  expect(onPress).toHaveBeenCalledTimes(1);
});
