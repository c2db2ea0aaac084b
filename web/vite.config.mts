import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { compression } from 'vite-plugin-compression2';

/** Without this transform, the gallery's gestures fail silently. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler)[^?]*\.js$/,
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

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets, compression({ include: /\.(js|css|ttf|svg|html)$/, threshold: 0, skipIfLargerOrEqual: false })],
  define: { global: 'globalThis', __DEV__: 'false', 'process.env': '{}', 'process.env.NODE_ENV': '"production"' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1_200,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { pluginTimings: false, moduleLevelDirective: false } },
  },
});
