import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { useAppDispatch } from '#src/utils/state/store';

/** Reads the profile again each time this screen comes into view. */
export function useFreshProfile(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(refreshProfile), [dispatch]));
}
