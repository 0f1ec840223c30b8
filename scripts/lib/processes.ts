import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { addCleanup, exitCommand } from './command';

const LOG_DIRECTORY = 'build/logs';

interface ServiceOptions {
  name: string;
  program: string;
  args: string[];
  environment: Record<string, string>;
  /** Output that means the service accepts requests. */
  readyText: string;
}

/** Starts a background service that stops with the command. Its output goes to a log file. */
export async function startService(options: ServiceOptions): Promise<void> {
  const { name, program, args, environment, readyText } = options;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const log = createWriteStream(logPath);
  // Detached, so that Ctrl-C reaches the service once: a second signal skips its own cleanup.
  const child = spawn(program, args, { detached: true, env: { ...process.env, ...environment } });
  const exit = once(child, 'exit');
  let isStopping = false;
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  addCleanup(async () => {
    isStopping = true;
    child.kill('SIGINT');
    await exit;
  });
  exit.then(([exitCode]) => {
    if (!isStopping) {
      console.error(`${name} stopped with exitCode=${exitCode}. See ${logPath}.`);
      exitCommand(1);
    }
  });

  await new Promise<void>(resolve => {
    child.stdout.on('data', chunk => String(chunk).includes(readyText) && resolve());
  });
}

/** Runs a program in the foreground, and resolves to its exit code. */
export async function runProgram(program: string, args: string[]): Promise<number> {
  // Detached, so that the program and its workers form a process group that one signal ends.
  const child = spawn(program, args, { detached: true, stdio: 'inherit' });
  addCleanup(async () => {
    if (child.pid && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGTERM');
    }
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (signal) {
    await exitCommand(1);
  }
  return exitCode;
}
