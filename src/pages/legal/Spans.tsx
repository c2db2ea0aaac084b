export const JumpToHeading = createContext<(anchor: string) => void>(() => {});

// React Native's own Text, since a span takes its size and colour from the text around it.
import { createContext, use, type ReactNode } from 'react';
import { Linking, Platform, Text, type GestureResponderEvent } from 'react-native';
import { serverUrl } from '#src/utils/device/serverUrl';
import { toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { linkedScreen, type Span } from '#src/utils/rules/core/legalViews';
import { themed } from '#src/utils/theme/useTheme';

export function Spans({ spans }: { spans: Span[] }): ReactNode {
  const styles = useStyles();
  return spans.map(({ text, marks, url }, index) => (
    <Text key={index} style={marks.map(mark => styles[mark])}>
      {url === null ? text : <InlineLink text={text} url={url} />}
    </Text>
  ));
}

function InlineLink({ text, url }: { text: string; url: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const jumpTo = use(JumpToHeading);
  const link = { href: url };
  const open = (event?: GestureResponderEvent & Partial<Pick<MouseEvent, 'ctrlKey' | 'metaKey'>>): void => {
    if (event?.ctrlKey || event?.metaKey) return;
    event?.preventDefault();
    const screen = linkedScreen(url);
    if (screen) navigation.navigate(screen);
    else if (url.startsWith('#')) jumpTo(url.slice(1));
    else
      Linking.openURL(url.startsWith('/') ? serverUrl + url : url).catch(() =>
        toastError(t('legalPage.cannotOpen', { url })),
      );
  };
  return (
    <Text role="link" {...link} onPress={open} style={useStyles().link}>
      {text}
    </Text>
  );
}

const useStyles = themed(colors => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
