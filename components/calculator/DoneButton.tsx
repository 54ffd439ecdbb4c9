import type { ReactElement } from 'react';

import { useFormErrors } from '../../providers/FormErrorsProvider';
import { useCloseScreen } from '../navigation/routes';
import { Button } from '../ui/Button';
import { playErrorHaptic } from '../ui/haptics';

/** Leaves a screen of the form, unless one of the fields that `isOnScreen` accepts has an error. */
export function DoneButton({
  isOnScreen,
}: {
  isOnScreen: (path: string) => boolean;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const { showErrors, setFocusPath } = useFormErrors();

  function finishEditing(): void {
    const [firstError] = showErrors(isOnScreen);
    if (firstError) {
      playErrorHaptic();
      setFocusPath(firstError.path);
    } else {
      closeScreen();
    }
  }

  return <Button label="Done" onPress={finishEditing} />;
}
