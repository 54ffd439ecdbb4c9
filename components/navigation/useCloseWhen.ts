import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from './routes';

/** Closes the calling screen once it is focused and `isObsolete` is true. */
export function useCloseWhen(isObsolete: boolean): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isObsolete) navigation.goBack();
    }, [isObsolete, navigation]),
  );
}
