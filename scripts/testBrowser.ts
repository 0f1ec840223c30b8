import { findChromium } from '../dev/automation/browser';
import { runCommand } from './lib/command';
import { startDemoStack } from './lib/demoStack';
import { selectTestPorts } from './lib/emulators';
import { runProgram } from './lib/processes';

runCommand(async () => {
  findChromium();
  selectTestPorts();
  await startDemoStack();
  const args = ['--config', 'jest.browser.config.js', ...process.argv.slice(2)];
  return runProgram('node_modules/.bin/jest', args);
});
