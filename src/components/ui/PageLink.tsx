import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'onPress'> {
  path: string;
  onOpen: () => void;
}

/** In a browser this is a real link, which a modified click opens in a new tab. */
export function PageLink({ path, onOpen, ...props }: Props): ReactNode {
  const link = { href: path };
  const open = (event?: GestureResponderEvent & Partial<Pick<MouseEvent, 'ctrlKey' | 'metaKey'>>): void => {
    if (event?.ctrlKey || event?.metaKey) return;
    event?.preventDefault();
    onOpen();
  };
  return <Touchable role="link" {...link} {...props} onPress={open} />;
}
