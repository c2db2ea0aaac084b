import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function useIsKeyboardUp(): boolean {
  return useKeyboardState(state => state.isVisible);
}
