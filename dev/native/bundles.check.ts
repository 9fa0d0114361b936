import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { buildReleaseBundle, PLATFORMS, readText, RELEASE_API_URL, runCommand } from './commands';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the bundle's module paths, relative to the project's root. */
function listModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    let bundlePath = '';
    before(async () => {
      bundlePath = await buildReleaseBundle('index.js', platform);
    });

    test('contains the app and its native services', () => {
      const modules = listModules(bundlePath);
      assert.ok(modules.includes('src/App.tsx'));
      assert.ok(modules.includes('src/services/native/createNativeServices.ts'));
    });

    test('contains no module from dev/, e2e/, server/ or the browser preview', () => {
      const forbiddenPattern = /^(dev|e2e|server)\/|node_modules\/(react-native-web|maplibre-gl)\//;
      const forbiddenModules = listModules(bundlePath).filter(name => forbiddenPattern.test(name));
      assert.deepEqual(forbiddenModules, []);
    });

    test('contains the configured API address', () => {
      assert.ok(readText(bundlePath).includes(RELEASE_API_URL));
    });

    test('compiles to Hermes bytecode', async context => {
      const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
      const bytecodePath = `${bundlePath}.hbc`;
      await runCommand(compiler, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
      const { size } = statSync(bytecodePath);
      assert.ok(size > 0);
      context.diagnostic(`${(size / 1e6).toFixed(1)} MB of bytecode`);
    });
  });
}

test('a release build refuses an API address without HTTPS', async () => {
  await assert.rejects(
    buildReleaseBundle('index.js', 'android', 'http://api.example.com'),
    /requires an HTTPS PRAMBLE_API_URL/,
  );
});
