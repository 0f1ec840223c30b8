/** A failure that the operator can fix. It is printed as one line, without a stack. */
export class UsageError extends Error {}

const cleanups: (() => Promise<void>)[] = [];
let shutdown: Promise<void> | undefined;

/** Registers work that runs when the command ends, fails or is interrupted. */
export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

export function exitCommand(exitCode: number): Promise<void> {
  shutdown ??= Promise.allSettled(cleanups.map(cleanup => cleanup())).then(() =>
    process.exit(exitCode),
  );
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
