import { type ReactNode, useLayoutEffect } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { GrowingInputProps } from './GrowingInput';

/** What Safari reports for the Enter that confirms a word in an input method, after it has ended the composition. */
const INPUT_METHOD_KEY = 229;

export function GrowingInput({ ref, onEnter, ...props }: GrowingInputProps): ReactNode {
  useLayoutEffect(() => fitToText(ref.current as unknown as HTMLTextAreaElement), [ref, props.value]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    // A touch keyboard has no Shift+Enter to break a line with.
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onEnter();
  }
  return <TextInput {...props} ref={ref} multiline numberOfLines={1} onKeyPress={onKeyPress} />;
}

function fitToText(area: HTMLTextAreaElement): void {
  area.style.height = 'auto';
  area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}
