import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { addEntryBehind, undoBack } from '#src/utils/device/browserHistory';

/** On one screen, Back undoes only what was opened last. */
const waiting: { navigation: unknown }[] = [];

/** While there is a `stepBack`, the browser's and Android's Back call it. The screen's own ways out still leave. */
export function useStepBack(stepBack: (() => void) | null): void {
  const navigation = useNavigation();
  // React Navigation undoes a prevented Back itself, except on the screen that the page was loaded with.
  const isFromAddress = useRoute().path !== undefined;
  const canStepBack = stepBack !== null;

  useEffect(() => {
    if (isFromAddress && canStepBack) addEntryBehind();
  }, [isFromAddress, canStepBack]);

  const goBack = useEffectEvent(() => stepBack?.());
  useEffect(() => {
    if (!canStepBack) return;
    const own = { navigation };
    waiting.push(own);
    const unlisten = navigation.addListener('beforeRemove', event => {
      // Only an action that a screen sends has a source.
      const { type, source } = event.data.action;
      if (source || !['GO_BACK', 'RESET'].includes(type) || !navigation.isFocused()) return;
      if (waiting.filter(each => each.navigation === navigation).at(-1) !== own) return;
      event.preventDefault();
      if (isFromAddress) undoBack();
      goBack();
    });
    return () => {
      unlisten();
      waiting.splice(waiting.indexOf(own), 1);
    };
  }, [navigation, isFromAddress, canStepBack]);
}
