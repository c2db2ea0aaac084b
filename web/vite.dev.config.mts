// The configuration of `npm run dev`. scripts/dev.mts adds the port and the proxy.
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { catalogues } from './catalogues.mts';
import { reactNativeWeb, worklets } from './reactNativeWeb.mts';
import { themeVariables } from './themeVariables.mts';

/** A running store keeps the reducers and endpoints that it was made with, so a change to them needs a new page. */
const reloadForUtils: Plugin = {
  name: 'reload-for-utils',
  hotUpdate({ file, modules }) {
    if (this.environment.name !== 'client' || modules.length === 0 || !file.includes('/src/utils/')) return;
    this.environment.hot.send({ type: 'full-reload' });
    return [];
  },
};

const shared = reactNativeWeb('development');

export default defineConfig({
  ...shared,
  // Sign-in codes must stay in view.
  clearScreen: false,
  plugins: [react(), themeVariables, catalogues(), reloadForUtils],
  optimizeDeps: {
    rolldownOptions: {
      plugins: [worklets],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: shared.resolve?.extensions },
    },
  },
});
