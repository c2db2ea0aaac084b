// The package ships no types.
declare module 'react-native-vector-icons/Feather' {
  import type { ComponentType } from 'react';
  import type { TextProps } from 'react-native';

  const Feather: ComponentType<TextProps & { name: string; size: number; color: string }>;
  export default Feather;
}
