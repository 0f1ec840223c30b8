import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const PLATFORMS = ['android', 'ios'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runFile = promisify(execFile);

/** Runs the command of the native release builds, plus minification, which they leave to Hermes. */
async function writeBundle(platform: string, bundlePath: string): Promise<void> {
  // Metro caches inlined settings in the temporary directory. An empty one rules out stale
  // values, and leaves the cache of a running development server intact.
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'towerhall-bundle-'));
  const commandArguments = [
    `--env-file=${platform}/bundle.env`,
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', path.join(PROJECT_DIRECTORY, 'index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'true'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ];
  try {
    await runFile(process.execPath, commandArguments, {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        TMPDIR: cacheDirectory,
        TEMP: cacheDirectory,
      },
    });
  } finally {
    rmSync(cacheDirectory, { recursive: true, force: true });
  }
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Expo writes each source relative to the project directory, with a leading slash.
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(
      `Release bundle includes dev/: sourceMapPath=${sourceMapPath}, sources=${devSources}`,
    );
  }
}

async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`No Hermes compiler for this host: platform=${process.platform}`);
  }
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const compilerPath = path.join(path.dirname(packagePath), 'hermesc', hermescPath);
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await runFile(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);
}

function printSize(filePath: string): void {
  const byteCount = statSync(filePath).size;
  const relativePath = path.relative(PROJECT_DIRECTORY, filePath);
  console.log(`${relativePath.padEnd(18)} ${(byteCount / 1e6).toFixed(2)} MB (${byteCount} bytes)`);
}

async function bundlePlatform(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await writeBundle(platform, bundlePath);
  assertNoDevSources(`${bundlePath}.map`);
  await compileBytecode(bundlePath, bytecodePath);
  printSize(bundlePath);
  printSize(bytecodePath);
}

console.log(`Bundling for ${PLATFORMS.join(' and ')}...`);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
Promise.all(PLATFORMS.map(bundlePlatform)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
