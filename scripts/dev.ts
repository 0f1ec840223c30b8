import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins';
import { runCommand } from './lib/command';
import { startDemoStack } from './lib/demoStack';
import { getMetroUrl } from './lib/metro';

runCommand(async () => {
  console.log('Starting the emulators and Metro. Their logs are in build/logs/.');
  await startDemoStack({ isWatching: true });

  console.log(`\nPreview: ${getMetroUrl()}/preview.html (each browser tab is a separate phone)`);
  console.log('Phone:   npm run android, or npm run ios');
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
  await new Promise(() => {});
});
