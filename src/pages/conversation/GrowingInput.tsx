import type { ReactNode, RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface GrowingInputProps extends TextInputProps {
  ref: RefObject<TextInput | null>;
  /** Enter on a desktop's keyboard. On a phone's, it breaks the line. */
  onEnter: () => void;
}

/** A field that is as high as its text. */
export function GrowingInput(props: GrowingInputProps): ReactNode {
  return <TextInput {...props} multiline />;
}
