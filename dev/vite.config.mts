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

const WORKLET_LIBRARIES =
  /node_modules[/\\](react-native-(reanimated|worklets|gesture-handler)|@gorhom)[/\\].*\.js$/;
const APP_SOURCES = /^(?!.*node_modules).*\.tsx?$/;

function createWorkletsPlugin(include: RegExp[]) {
  return babel({ plugins: ['react-native-worklets/plugin'], include, exclude: [] });
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  // Some React Native packages publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;

  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin([APP_SOURCES, WORKLET_LIBRARIES])],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin([WORKLET_LIBRARIES])],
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
        input: ['index.html', 'app.html', 'scenario.html'].map(
          fileName => `${import.meta.dirname}/${fileName}`,
        ),
      },
    },
  };
});
