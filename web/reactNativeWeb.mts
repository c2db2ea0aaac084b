// What Vite needs to run React Native code, in the build and in development.
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin, UserConfig } from 'vite';
import { ALIAS, ALIAS_TARGET } from '../scripts/aliases.cjs';

/** Without this transform, the gallery's gestures fail silently. */
export const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|zoom-toolkit)[^?]*\.js$/,
      code: /worklet|useAnimated|useDerived|Gesture\./i,
    },
    async handler(code, filename) {
      const plugins = ['@babel/plugin-syntax-jsx', ['react-native-worklets/plugin', { omitNativeOnlyData: true }]];
      const result = await transformAsync(code, { filename, plugins, babelrc: false, configFile: false });
      return { code: result?.code ?? code, map: null };
    },
  },
};

const extensions = ['.tsx', '.ts', '.js', '.mjs', '.json'];

export function reactNativeWeb(mode: 'development' | 'production'): UserConfig {
  return {
    root: import.meta.dirname,
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [
        { find: ALIAS, replacement: ALIAS_TARGET },
        { find: 'react-native', replacement: 'react-native-web' },
        { find: 'qs', replacement: path.join(import.meta.dirname, 'formEncoding.ts') },
      ],
      extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
    },
  };
}
