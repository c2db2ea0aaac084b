import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { LetteringProps } from './Lettering';

/** A rule in web/index.css draws the words, so that copying and searching the page do not find each title twice. */
export function Lettering({ children, style }: LetteringProps): ReactNode {
  return <Text style={style} {...{ dataSet: { lettering: children } }} />;
}
