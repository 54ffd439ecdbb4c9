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
  const { getState } = useDocumentActions();
  const { submit, focusField } = useDocumentForm();

  async function calculate(): Promise<void> {
    const errors = await submit();
    // The first tap of a double tap has already navigated.
    if (!navigation.isFocused()) return;
    const [firstError] = errors;
    if (!firstError) {
      Keyboard.dismiss();
      return navigation.navigate('Result');
    }

    playErrorHaptic();
    const hasSeveralLengths =
      getState().document.pipes.length > 1 && errors.filter(isMissingLength).length > 1;
    if (hasSeveralLengths && isMissingLength(firstError)) {
      navigation.navigate('Lengths');
      return focusField(firstError.ownerId, firstError.name);
    }
    revealField(firstError.ownerId, firstError.name);
    if (!isTextField(firstError)) showToast(firstError.message);
  }

  return () => void calculate();
}
