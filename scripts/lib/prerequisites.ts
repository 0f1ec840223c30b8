import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { UsageError } from './command';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of the first of `programNames` that is on PATH. */
export function requireProgram(programNames: string[], description: string): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = programNames.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const programPath = candidates.find(isExecutable);
  if (!programPath) {
    throw new UsageError(`${programNames[0]} is not on PATH. Install ${description} first.`);
  }
  return programPath;
}

export function requireFreePort(port: number, serviceName: string): Promise<void> {
  const message = `Port ${port} (${serviceName}) is in use. Stop what is using it, or set EXPO_PUBLIC_PORT_OFFSET=1000.`;
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () => reject(new UsageError(message)));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
  });
}
