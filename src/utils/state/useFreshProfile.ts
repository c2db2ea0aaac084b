import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { refreshProfile } from './refreshProfile';
import { useAppDispatch } from './store';

/** Reads the profile again each time this screen comes into view. */
export function useFreshProfile(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(refreshProfile), [dispatch]));
}
