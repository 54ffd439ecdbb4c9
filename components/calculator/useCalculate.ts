import { Keyboard } from 'react-native';

import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useAppNavigation } from '../navigation/routes';
import { playErrorHaptic } from '../ui/haptics';
import { isMissingLength, isTextField } from './fieldLocation';
import { useRevealField } from './useRevealField';

/** Opens Result, or else leads to the first missing or invalid field. */
export function useCalculate(): () => void {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const revealField = useRevealField();
  const { getState, finishTyping } = useDocumentActions();
  const { submit, focusField } = useDocumentForm();

  async function submitDocument(): Promise<void> {
    finishTyping();
    const { document, errors } = getState().evaluation;
    const [firstError] = errors;
    const opensLengths =
      firstError !== undefined &&
      isMissingLength(firstError) &&
      document.pipes.length > 1 &&
      errors.filter(isMissingLength).length > 1;
    // The Lengths screen asks for these values, so it does not open with each one marked invalid.
    await submit((error) => !opensLengths || !isMissingLength(error));
    // The first tap of a double tap has already navigated.
    if (!navigation.isFocused()) return;
    if (!firstError) {
      Keyboard.dismiss();
      return navigation.navigate('Result');
    }

    if (opensLengths) {
      navigation.navigate('Lengths');
      return focusField(firstError.ownerId, firstError.name, { isNavigating: true });
    }
    playErrorHaptic();
    revealField(firstError.ownerId, firstError.name);
    if (!isTextField(firstError)) showToast(firstError.message);
  }

  return () => void submitDocument();
}
