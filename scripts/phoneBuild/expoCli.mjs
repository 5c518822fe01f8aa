import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { ChildProcessError, ROOT_DIRECTORY } from '../runScript.mjs';

const ENVIRONMENT = {
  // Placeholders show whether a key reaches the native files.
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function runNpx(npxArguments, stdoutMode, environment) {
  const { error, status, stdout } = spawnSync('npx', ['--no', ...npxArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...ENVIRONMENT, ...environment },
    stdio: ['ignore', stdoutMode, 'inherit'],
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new ChildProcessError(`${npxArguments.join(' ')} exited with code ${status}.`);
  }
  return stdout;
}

function readJsonOutput(npxArguments) {
  return JSON.parse(runNpx([...npxArguments, '--json'], 'pipe'));
}

/**
 * Exports one platform's release bundle into a temporary directory.
 * @param {'ios' | 'android'} platform
 * @returns {string[]} The `sources` of its source maps.
 */
export function listBundleSources(platform) {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kerblight-export-'));
  const outputDirectory = path.join(temporaryDirectory, 'output');
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    options.push('--no-bytecode');
  }

  try {
    // Metro's cache, in TMPDIR, keeps the inlined EXPO_PUBLIC_API_URL. A later release must not reuse it.
    runNpx(['expo', 'export', ...options], 'inherit', { TMPDIR: temporaryDirectory });
    return readdirSync(outputDirectory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

/** @returns {{ manifest: object, infoPlist: object, entitlements: object }} As the config plugins write them. */
export function introspectNativeFiles() {
  const { android, ios } = readJsonOutput(['expo', 'config', '--type', 'introspect'])._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist, entitlements: ios.entitlements };
}

/** @returns {Promise<object[]>} The manifest of each linked library, which Gradle merges into the app's. */
export async function readLibraryManifests() {
  const readLinks = (command) =>
    readJsonOutput(['expo-modules-autolinking', command, '--platform', 'android']);
  const expoProjects = readLinks('resolve').modules.flatMap((module) => module.projects);
  const { dependencies, reactNativePath } = readLinks('react-native-config');
  const sourceDirectories = new Set([
    path.join(reactNativePath, 'ReactAndroid'),
    ...expoProjects.map((project) => project.sourceDir),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android.sourceDir),
  ]);

  const manifestPaths = [...sourceDirectories]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  return documents.map((document) => document.manifest);
}
