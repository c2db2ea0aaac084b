import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useIsDark } from '#src/utils/device/darkMode';
import { type Colors, DARK, LIGHT, WIDTH } from './tokens';

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles): () => Styles {
  const [light, dark] = [LIGHT, DARK].map(colors => StyleSheet.create(build(colors)));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.wideFrom;
}

/** A centred column that fills a phone and stops growing on a desktop. */
export function column(width: 'page' | 'form'): ViewStyle {
  return { width: '100%', maxWidth: WIDTH[width], alignSelf: 'center' };
}
