import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Platform = 'android' | 'ios';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS: Platform[] = ['android', 'ios'];

/** Packages with native code that autolinking is expected to skip. */
const UNLINKED_PACKAGES: Record<Platform, string[]> = {
  android: ['react-native', '@invertase/react-native-apple-authentication'],
  ios: ['react-native'],
};

// Codegen leaves a directory per library in its temporary directory, so it gets one that is deleted.
const TEMPORARY_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'towerhall-native-'));
process.on('exit', () => rmSync(TEMPORARY_DIRECTORY, { recursive: true, force: true }));

function runNodeScript(scriptName: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TMPDIR: TEMPORARY_DIRECTORY, TEMP: TEMPORARY_DIRECTORY },
    encoding: 'utf8',
  });
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const fileNames = readdirSync(getPackageDirectory(packageName));
  const hasPodspec = fileNames.some(fileName => fileName.endsWith('.podspec'));
  return fileNames.includes(platform) || (platform === 'ios' && hasPodspec);
}

function listNativePackages(platform: Platform): string[] {
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies ?? {})
    .filter(packageName => !UNLINKED_PACKAGES[platform].includes(packageName))
    .filter(packageName => hasNativeCode(packageName, platform));
}

/** Runs the two autolinking commands that Gradle and CocoaPods run. */
function listLinkedPackages(platform: Platform): string[] {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(
      runNodeScript('expo/bin/autolinking', [command, '--json', '--platform', platformName]),
    );

  const reactNativeConfig: { dependencies: object } = runAutolinking(
    'react-native-config',
    platform,
  );
  const expoConfig: { modules: { packageName: string }[] } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(expoModule => expoModule.packageName),
  ];
}

function findAutolinkingErrors(platform: Platform, packageNames: string[]): string[] {
  const linkedPackages = listLinkedPackages(platform);
  return packageNames
    .filter(packageName => !linkedPackages.includes(packageName))
    .map(packageName => `Module is not autolinked: platform=${platform}, package=${packageName}`);
}

function findCodegenErrors(platform: Platform, packageNames: string[]): string[] {
  const outputDirectory = path.join(TEMPORARY_DIRECTORY, platform);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', PROJECT_DIRECTORY],
    ...['--targetPlatform', platform],
    ...['--outputPath', outputDirectory],
  ]);
  const generatedFileNames = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(filePath => path.basename(filePath));
  const errors = packageNames
    .filter(packageName => {
      const specName = readManifest(getPackageDirectory(packageName)).codegenConfig?.name;
      return specName && !generatedFileNames.includes(`${specName}.h`);
    })
    .map(packageName => `Codegen wrote no header: platform=${platform}, package=${packageName}`);
  return platform === 'ios' ? [...errors, ...findProviderErrors(outputDirectory)] : errors;
}

/** The unpatched date picker registers a module provider that fails when the iOS app launches. */
function findProviderErrors(outputDirectory: string): string[] {
  const sourcePath = path.join(
    outputDirectory,
    'build/generated/ios/ReactCodegen/RCTModuleProviders.mm',
  );
  return readFileSync(sourcePath, 'utf8').includes('RNDatePickerManager')
    ? ['Invalid iOS module provider RNDatePickerManager: run `npx patch-package`']
    : [];
}

for (const platform of PLATFORMS) {
  const packageNames = listNativePackages(platform);
  const errors = [
    ...findAutolinkingErrors(platform, packageNames),
    ...findCodegenErrors(platform, packageNames),
  ];
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: autolinking and codegen cover ${packageNames.length} native packages`,
    );
  }
}
