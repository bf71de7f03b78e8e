import { fileURLToPath } from 'node:url';
import { config } from 'dotenv';
import { defineConfig, transformWithOxc } from 'vite';
import { settingsFromEnvironment, withSettings } from './tools/serve/settings.js';
import { iconFont } from './web/iconFont.js';

config({ quiet: true });

/** @param {string} path */
const here = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: 'web',
  base: './',
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'],
    alias: [{ find: /^react-native$/, replacement: here('web/reactNative.js') }],
  },
  plugins: [
    iconFont(),
    {
      name: 'jsx-in-js',
      enforce: 'pre',
      transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
      },
    },
    { name: 'settings', transformIndexHtml: html => withSettings(html, settingsFromEnvironment()) },
  ],
  worker: { format: 'es' },
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
