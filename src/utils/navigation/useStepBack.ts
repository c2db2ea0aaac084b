import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { addEntryBehind, undoBack } from '#src/utils/device/browserHistory';

/** While there is a `stepBack`, the browser's and Android's Back call it. The screen's own ways out still leave. */
export function useStepBack(stepBack: (() => void) | null): void {
  const navigation = useNavigation();
  // React Navigation undoes a prevented Back itself, except on the screen that the page was loaded with.
  const isFromAddress = useRoute().path !== undefined;
  const canStepBack = stepBack !== null;

  useEffect(() => {
    if (isFromAddress && canStepBack) addEntryBehind();
  }, [isFromAddress, canStepBack]);

  useEffect(() => {
    if (!stepBack) return;
    return navigation.addListener('beforeRemove', event => {
      // Only an action that a screen sends has a source.
      const { type, source } = event.data.action;
      if (source || !['GO_BACK', 'RESET'].includes(type) || !navigation.isFocused()) return;
      event.preventDefault();
      if (isFromAddress) undoBack();
      stepBack();
    });
  }, [navigation, isFromAddress, stepBack]);
}
