import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { stopSelecting, useSelection } from '../store/selection';

/** While the calling screen is in front, Android's Back ends a selection instead of leaving. */
export function useSelectionBack() {
  const selecting = useSelection(selection => selection.codes !== null);
  useFocusEffect(
    useCallback(() => {
      if (selecting && Platform.OS === 'android') {
        const listener = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            stopSelecting();
            return true;
          },
        );
        return () => listener.remove();
      }
    }, [selecting]),
  );
}
