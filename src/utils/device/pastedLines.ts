import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { LIMITS } from '#src/utils/rules/core/limits';
import { hasSeveralLines } from '#src/utils/rules/list/listInput';

/**
 * Gives the props with which a one-line field hands over a paste of several lines, in place of joining them. On a phone
 * only a multiline field keeps the line ends.
 */
export function usePastedLines(
  _field: RefObject<TextInput | null>,
  onChangeText: (text: string) => void,
  onLines?: (text: string) => void,
): TextInputProps & { onChangeText: (text: string) => void } {
  if (!onLines) return { onChangeText };
  return {
    multiline: true,
    maxLength: undefined,
    submitBehavior: 'blurAndSubmit',
    onChangeText: text =>
      hasSeveralLines(text) ? onLines(text) : onChangeText(text.replace(/[\r\n]/g, '').slice(0, LIMITS.queryLength)),
  };
}
