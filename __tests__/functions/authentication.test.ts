import { DEMO_PROJECT_ID, getPorts } from '../../dev/environment';

const FUNCTIONS_URL = `http://127.0.0.1:${getPorts().functions}/${DEMO_PROJECT_ID}/us-central1`;

// The built bundle is what the emulator serves, and what a deploy uploads.
const deployedFunctions = require('../../functions/lib');
const CALLABLE_NAMES = Object.keys(deployedFunctions).filter(
  name => deployedFunctions[name].__endpoint.callableTrigger,
);

it.each(CALLABLE_NAMES)('%s refuses a signed-out user', async name => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });

  expect((await response.json()).error.status).toBe('UNAUTHENTICATED');
});

it('getMedia refuses a signed-out user', async () => {
  expect((await fetch(`${FUNCTIONS_URL}/getMedia?id=image.1`)).status).toBe(401);
});
