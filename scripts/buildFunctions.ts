import { build } from 'esbuild';
import { runCommand } from './lib/command';
import { FUNCTIONS_BUILD_OPTIONS } from './lib/functionsBuild';

runCommand(async () => {
  await build(FUNCTIONS_BUILD_OPTIONS);
});
