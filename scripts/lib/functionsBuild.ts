import type { BuildOptions } from 'esbuild';
import functionsPackage from '../../functions/package.json';

/** Bundles the shared domain code in, because a deploy uploads only `functions/`. */
export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsPackage.dependencies),
};
