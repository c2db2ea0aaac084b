import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { catalogues } from './catalogues.mts';
import { compileHint } from './compileHint.mts';
import { installing } from './installing.mts';
import { reactNativeWeb, worklets } from './reactNativeWeb.mts';
import { themeVariables } from './themeVariables.mts';

export default defineConfig({
  ...reactNativeWeb('production'),
  plugins: [
    worklets,
    themeVariables,
    catalogues(),
    installing,
    compileHint,
    compression({ include: /\.(js|css|ttf|svg)$/, threshold: 0, skipIfLargerOrEqual: false }),
  ],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The server preloads a screen's files by it.
    manifest: 'manifest.json',
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1_200,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { pluginTimings: false, moduleLevelDirective: false } },
  },
});
