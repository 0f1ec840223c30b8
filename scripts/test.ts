import { runCommand } from './lib/command';
import { selectTestPorts, startEmulators } from './lib/emulators';
import { runProgram } from './lib/processes';

runCommand(async () => {
  selectTestPorts();
  await startEmulators();
  return runProgram('node_modules/.bin/jest', process.argv.slice(2));
});
