import { runCommand } from './lib/command';
import { checkCompositeIndexes } from './lib/compositeIndexes';
import { selectTestPorts, startEmulators } from './lib/emulators';
import { runProgram } from './lib/processes';

runCommand(async () => {
  selectTestPorts();
  await startEmulators();
  const exitCode = await runProgram('node_modules/.bin/jest', process.argv.slice(2));
  return (await checkCompositeIndexes()) ? exitCode : 1;
});
