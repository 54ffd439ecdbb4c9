import type { ReactElement } from 'react';

import type { FieldError } from '../../lib/calculation/fieldReader';
import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useCloseScreen } from '../navigation/routes';
import { Button } from '../ui/Button';
import { playErrorHaptic } from '../ui/haptics';
import { isTextField, locateField, type FieldLocation } from './fieldLocation';

interface Props {
  isOnScreen: (location: FieldLocation, error: FieldError) => boolean;
}

/** Closes the screen, unless one of its fields holds invalid text. Empty fields do not block it. */
export function DoneButton({ isOnScreen }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const { getState } = useDocumentActions();
  const { submit, focusField } = useDocumentForm();

  async function finishEditing(): Promise<void> {
    const [firstError] = await submit(
      (error) =>
        !error.isMissing &&
        isTextField(error) &&
        isOnScreen(locateField(getState().document, error), error),
    );
    if (!firstError) return closeScreen();
    playErrorHaptic();
    focusField(firstError.ownerId, firstError.name);
  }

  return <Button label="Done" isGuarded onPress={() => void finishEditing()} />;
}
