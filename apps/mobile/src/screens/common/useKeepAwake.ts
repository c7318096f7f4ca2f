import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Keeps the display on while `isActive` and the screen is focused; tabs stay mounted when hidden. */
export function useKeepAwake(tag: string, isActive = true): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (isActive) {
        keepAwake.activate(tag);
        return () => keepAwake.deactivate(tag);
      }
    }, [isActive, keepAwake, tag]),
  );
}
