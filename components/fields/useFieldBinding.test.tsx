import { useState } from 'react';
import { TextInput } from 'react-native';

import { SYSTEM_ID } from '../../lib/calculation/document';
import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { advanceTime } from '../../test/support/renderApp';
import { renderUi } from '../../test/support/renderUi';
import { pressButton } from '../../test/support/userActions';
import { Button } from '../ui/Button';
import { DocumentField } from './DocumentField';

function ConditionalField() {
  const { focusField } = useDocumentForm();
  const [isMounted, setIsMounted] = useState(false);
  return (
    <>
      <Button label="Request" onPress={() => focusField(SYSTEM_ID, 'temperature')} />
      <Button label="Mount" onPress={() => setIsMounted(true)} />
      {isMounted && <DocumentField ownerId={SYSTEM_ID} name="temperature" />}
    </>
  );
}

it.each([
  ['focuses a field that mounts just after the request', 100, 1],
  ['does not focus a field that mounts after the request has expired', 5000, 0],
])('%s', async (_description, delayMs, expectedCallCount) => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await renderUi(<ConditionalField />);
  await pressButton('Request');
  await advanceTime(delayMs);
  await pressButton('Mount');
  await advanceTime(1000);

  expect(focus).toHaveBeenCalledTimes(expectedCallCount);
});
