import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  // Some React Native packages publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  const createWorkletsPlugin = () =>
    babel({
      plugins: ['react-native-worklets/plugin'],
      exclude: /node_modules[/\\](?!react-native-(reanimated|worklets|gesture-handler)|@gorhom)|\0/,
    });

  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    // op-sqlite's worker has a fallback module that only Metro can bundle and only Metro needs.
    worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'app.html'].map(fileName => `${import.meta.dirname}/${fileName}`),
      },
    },
  };
});
