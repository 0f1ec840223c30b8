import { parseArgs } from 'node:util';
import jestConfig from '../jest.config';
import { runCommand, UsageError } from './lib/command';
import { checkCompositeIndexes } from './lib/compositeIndexes';
import { listPortOffsets, selectTestPorts, startEmulators } from './lib/emulators';
import { runProgram } from './lib/processes';

function getWorkerCount(jestArgs: string[]): number {
  const { values } = parseArgs({
    args: jestArgs,
    strict: false,
    options: {
      runInBand: { type: 'boolean', short: 'i' },
      maxWorkers: { type: 'string', short: 'w' },
    },
  });
  const workerCount = values.runInBand ? 1 : Number(values.maxWorkers ?? jestConfig.maxWorkers);
  if (!Number.isInteger(workerCount) || workerCount < 1) {
    throw new UsageError(`maxWorkers must be a positive integer: maxWorkers=${values.maxWorkers}`);
  }
  return workerCount;
}

runCommand(async () => {
  const jestArgs = process.argv.slice(2);
  selectTestPorts();
  // Each worker has its own emulators, because the Firestore emulator can fail one test's commit
  // while another test's connection is closing.
  const portOffsets = listPortOffsets(getWorkerCount(jestArgs));
  process.env.WORKER_PORT_OFFSETS = JSON.stringify(portOffsets);
  await startEmulators({ portOffsets });
  const exitCode = await runProgram('node_modules/.bin/jest', jestArgs);
  return (await checkCompositeIndexes(portOffsets)) ? exitCode : 1;
});
