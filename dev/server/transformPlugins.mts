import { transformAsync } from '@babel/core';
import removeFlowTypes from 'flow-remove-types';
import type { Plugin } from 'vite';

/** Strips Flow annotations from the one React Native package that the preview bundles. */
export function createFlowPlugin(): Plugin {
  return {
    name: 'strip-flow',
    enforce: 'pre',
    transform: {
      filter: { id: /@react-native[\\/]assets-registry[\\/]/ },
      handler: code => ({ code: removeFlowTypes(code).toString(), map: null }),
    },
  };
}

/** Runs the Babel plugin from which Reanimated's hooks learn their dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
