import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export const OUTPUT_DIRECTORY = '.cache/native';
export const RELEASE_API_URL = 'https://api.example.com';

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the command's standard output, and rejects on a non-zero exit code. */
export async function runCommand(
  executable: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNative(args: string[], environment?: NodeJS.ProcessEnv): Promise<string> {
  return runCommand(process.execPath, [REACT_NATIVE_CLI, ...args], environment);
}

/** Builds a release bundle with its source map at PATH.map, and returns PATH. */
export async function buildReleaseBundle(
  entryFile: string,
  platform: (typeof PLATFORMS)[number],
  apiUrl = RELEASE_API_URL,
): Promise<string> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = `${OUTPUT_DIRECTORY}/${path.parse(entryFile).name}.${platform}.bundle`;
  await runReactNative(
    [
      'bundle',
      ...['--entry-file', entryFile, '--platform', platform],
      // Gradle and Xcode also leave minification to the Hermes compiler.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    { PRAMBLE_API_URL: apiUrl, PRAMBLE_SENTRY_DSN: '' },
  );
  return bundlePath;
}
