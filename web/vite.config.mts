import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { reactNativeWeb, worklets } from './reactNativeWeb.mts';

export default defineConfig({
  ...reactNativeWeb('production'),
  plugins: [worklets, compression({ include: /\.(js|css|ttf|svg|html)$/, threshold: 0, skipIfLargerOrEqual: false })],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1_200,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { pluginTimings: false, moduleLevelDirective: false } },
  },
});
