import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_SOURCES =
  /(mobile\/src\/.*\.tsx?|(react-native-draggable-flatlist|@gorhom\/bottom-sheet)\/.*\.(js|tsx?))$/;

/** Runs Reanimated's Babel plugin, without which animated styles miss their dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_SOURCES, code: /react-native-(reanimated|gesture-handler)|worklet/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
