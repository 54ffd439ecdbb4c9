import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useShowConfirmation, useShowToast } from '../providers/ToastProvider';
import { advanceTime } from '../test/support/renderApp';
import { renderUi } from '../test/support/renderUi';
import { doublePressButton, pressButton } from '../test/support/userActions';
import { Button } from './ui/Button';

function ToastButtons({ onUndo }: { onUndo: () => void }) {
  const showToast = useShowToast();
  const showConfirmation = useShowConfirmation();
  return (
    <>
      <Button label="Delete" onPress={() => showToast('Deleted', onUndo)} />
      <Button label="Save" onPress={() => showToast('Saved')} />
      <Button label="Buy" onPress={() => showConfirmation('Unlocked')} />
    </>
  );
}

const onUndo = jest.fn();

beforeEach(async () => {
  onUndo.mockClear();
  await renderUi(<ToastButtons onUndo={onUndo} />);
});

it('runs Undo once for two presses before a render', async () => {
  await pressButton('Delete');
  await doublePressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('undoes one of two deletions on a double tap', async () => {
  await pressButton('Delete');
  await pressButton('Delete');
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0], {
      nativeEvent: { pageX: 340, pageY: 700 },
    });
    await advanceTime(150);
  }

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('keeps a confirmation when another toast is shown', async () => {
  await pressButton('Buy');
  await pressButton('Save');

  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

it('removes Undo after 5 s', async () => {
  await pressButton('Delete');
  await advanceTime(5000);

  expect(screen.queryByText('Deleted')).toBeNull();
});

it('keeps Undo under a screen reader until it is dismissed', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await pressButton('Delete');
  await advanceTime(60_000);
  await pressButton('Dismiss');

  expect(screen.queryByText('Deleted')).toBeNull();
});
