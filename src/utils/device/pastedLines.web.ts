import { useEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { hasSeveralLines } from '#src/utils/rules/list/listInput';

export function usePastedLines(
  field: RefObject<TextInput | null>,
  onChangeText: (text: string) => void,
  onLines?: (text: string) => void,
): TextInputProps & { onChangeText: (text: string) => void } {
  useEffect(() => {
    const input = field.current as unknown as HTMLInputElement | null;
    function take(event: ClipboardEvent): void {
      const text = event.clipboardData?.getData('text/plain') ?? '';
      if (!onLines || !hasSeveralLines(text)) return;
      event.preventDefault();
      onLines(text);
    }
    input?.addEventListener('paste', take);
    return () => input?.removeEventListener('paste', take);
  });
  return { onChangeText };
}
