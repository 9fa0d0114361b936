import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { before, test } from 'node:test';
import { OUTPUT_DIRECTORY, PLATFORMS, readText, runCommand, runReactNative } from './commands';

interface AutolinkingConfiguration {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function readPackage(directory: string) {
  return JSON.parse(readText(`${directory}/package.json`));
}

const nativeLibraries = Object.keys(readPackage('.').dependencies).filter(
  name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);

let configuration: AutolinkingConfiguration;
before(async () => {
  configuration = JSON.parse(await runReactNative(['config']));
});

for (const platform of PLATFORMS) {
  test(`autolinking finds every native library on ${platform}`, context => {
    const unlinkedLibraries = nativeLibraries.filter(
      name => !configuration.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedLibraries, []);
    context.diagnostic(`${nativeLibraries.length} libraries`);
  });

  test(`codegen generates every library's specification on ${platform}`, async () => {
    const outputDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
    rmSync(outputDirectory, { recursive: true, force: true });
    await runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory],
    ]);

    const generatedPaths = readdirSync(outputDirectory, { recursive: true }).join('\n');
    const missingSpecifications = nativeLibraries
      .map(name => readPackage(`node_modules/${name}`).codegenConfig)
      .filter(codegen => codegen && !codegen.includesGeneratedCode)
      .map(codegen => codegen.name)
      .filter(name => !generatedPaths.includes(name));
    assert.deepEqual(missingSpecifications, []);
  });
}

test('the geolocation patch is applied', () => {
  const source = readText('node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm');
  assert.ok(source.includes('pausesLocationUpdatesAutomatically = NO'));
});
