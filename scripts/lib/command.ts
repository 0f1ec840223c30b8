/** A failure that the operator can fix. It is printed as one line, without a stack. */
export class UsageError extends Error {}

const cleanups: (() => Promise<void>)[] = [];
let shutdown: Promise<void> | undefined;

/** Registers work that runs when the command ends, fails or is interrupted, last first. */
export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
}

export function exitCommand(exitCode: number): Promise<void> {
  shutdown ??= runCleanups().then(() => process.exit(exitCode));
  return shutdown;
}

/** Runs a script's main function, which resolves to the exit code or to nothing on success. */
export function runCommand(runMain: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitCommand(130));
  }
  runMain().then(
    exitCode => exitCommand(exitCode ?? 0),
    error => {
      console.error(error instanceof UsageError ? error.message : error);
      return exitCommand(1);
    },
  );
}
