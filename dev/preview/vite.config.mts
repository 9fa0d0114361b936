import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

const WORKLET_FILE_PATTERN =
  /(?<!node_modules.*)\/src\/.*\.tsx?$|react-native-actions-sheet.*\.js$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!WORKLET_FILE_PATTERN.test(id) || !code.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: null };
  },
};

// Libraries ship browser builds as .web files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-actions-sheet ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: resolvePath('.'),
    publicDir: resolvePath('../../src/assets'),
    cacheDir: resolvePath('../../.cache/vite'),
    // A missing map tile must be a 404, not the index page.
    appType: 'mpa',
    clearScreen: false,
    plugins: [workletsPlugin, react()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        plugins: [workletsPlugin],
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../../.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        input: [resolvePath('index.html'), resolvePath('phone.html')],
      },
    },
  };
});
