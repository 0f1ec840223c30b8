import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { string, ValidationError } from 'yup';
import { createFirestorePushSender } from '../functions/src/notifications/firestorePushSender';
import { runCommand, UsageError } from './lib/command';
import { provisionComplex, provisioningSchema } from './lib/provisionComplex';

const USAGE = `Usage: npm run provision -- --project <Firebase project id> --id <complex id> \\
  --name <name> --timezone <IANA zone> --currency <ISO 4217> --country <ISO 3166> \\
  --office-phone <number> --tower <name> [--tower <name> ...] \\
  --manager-email <address> --manager-name <name>`;

const argumentsSchema = provisioningSchema.shape({ project: string().required() });

function parseArguments() {
  const options = Object.fromEntries(
    Object.keys(argumentsSchema.fields).map(name => [
      name,
      { type: 'string' as const, multiple: name === 'tower' },
    ]),
  );
  try {
    return argumentsSchema.validateSync({ ...parseArgs({ options }).values });
  } catch (error) {
    const cause = error instanceof ValidationError ? `--${error.path}: ${error.message}` : error;
    throw new UsageError(`${cause}\n${USAGE}`);
  }
}

runCommand(async () => {
  const input = parseArguments();
  const app = initializeApp({ projectId: input.project });
  const firestore = getFirestore(app);
  const context = {
    firestore,
    auth: getAuth(app),
    pushSender: createFirestorePushSender(firestore),
  };
  const { isNewComplex, passwordLink } = await provisionComplex(context, input);

  console.log(isNewComplex ? `Created ${input.id}.` : `${input.id} exists and was left unchanged.`);
  console.log(`${input['manager-email']} is a manager.`);
  if (passwordLink) {
    console.log(`They choose their password at: ${passwordLink}`);
  }
  console.log(`Set EXPO_PUBLIC_COMPLEX_ID=${input.id} in .env.`);
});
