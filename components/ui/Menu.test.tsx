import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { advanceTime } from '../../test/support/renderApp';
import { renderUi } from '../../test/support/renderUi';
import { doublePressButton, pressAndroidBack, pressButton } from '../../test/support/userActions';
import { MenuButton } from './Menu';

const onDelete = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  await renderUi(
    <MenuButton label="More" title="Kitchen" items={[{ label: 'Delete', onPress: onDelete }]} />,
  );
  await pressButton('More');
});

it('closes when an action is pressed', async () => {
  await pressButton('Delete');

  expect(screen.queryByText('Kitchen')).toBeNull();
});

it('runs an action once for two presses before a render', async () => {
  await doublePressButton('Delete');

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('moves the screen reader focus to its title', async () => {
  await advanceTime(300);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.objectContaining({ props: expect.objectContaining({ children: 'Kitchen' }) }),
    'focus',
  );
});

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    await pressAndroidBack();

    expect(screen.queryByText('Kitchen')).toBeNull();
  });
}
