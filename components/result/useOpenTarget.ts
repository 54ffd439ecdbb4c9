import { useCallback } from 'react';

import type { ActionTarget } from '../../lib/report/model';
import { useOpenPipe } from '../calculator/useRevealField';
import { useAppNavigation } from '../navigation/routes';

export type ScreenTarget = Extract<ActionTarget, { kind: `edit-${string}` | 'add-equipment' }>;

export function isScreenTarget(target: ActionTarget): target is ScreenTarget {
  return target.kind.startsWith('edit-') || target.kind === 'add-equipment';
}

/** Opens the screen that holds the input which a report's action refers to. */
export function useOpenTarget(): (target: ScreenTarget) => void {
  const navigation = useAppNavigation();
  const openPipe = useOpenPipe();
  return useCallback(
    (target) => {
      switch (target.kind) {
        case 'add-equipment':
          return navigation.push('Equipment', { kind: target.equipmentKind });
        case 'edit-supply':
          return navigation.navigate('Supply');
        case 'edit-pipe':
          return openPipe(target.pipeId);
        case 'edit-fittings':
          return navigation.navigate('Fittings', { pipeId: target.pipeId });
        case 'edit-outlet':
          return navigation.navigate('Outlet', {
            pipeId: target.pipeId,
            outletId: target.outletId ?? undefined,
          });
        case 'edit-device':
          return navigation.push('Device', { deviceId: target.deviceId });
      }
    },
    [navigation, openPipe],
  );
}
