import { DOMParser } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { palettes } from '../../src/styles/palettes';
import { readText } from './commands';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const REQUIRED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
];

function findElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({
    errorHandler: (_level, message) => assert.fail(`${filePath}: ${message}`),
  });
  return Array.from(parser.parseFromString(readText(filePath)).getElementsByTagName(tagName));
}

function listManifestValues(tagName: string, attributeName: string): (string | null)[] {
  return findElements(MANIFEST_PATH, tagName).map(element => element.getAttribute(attributeName));
}

const resourcePaths = readdirSync(`${MAIN_DIRECTORY}/res`, { recursive: true })
  .map(entry => `${MAIN_DIRECTORY}/res/${entry}`)
  .filter(entry => entry.endsWith('.xml'));

/** Returns references such as "@color/accent" for the resources that the file defines. */
function listDefinedResources(filePath: string): string[] {
  const [root, ...descendants] = findElements(filePath, '*');
  if (root?.tagName === 'resources') {
    return descendants.map(element => `@${element.tagName}/${element.getAttribute('name')}`);
  }
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return [`@${resourceType}/${path.parse(filePath).name}`];
}

test('declares exactly the required permissions', () => {
  const declaredPermissions = findElements(MANIFEST_PATH, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute('android:name')?.replace('android.permission.', ''));
  assert.deepEqual(declaredPermissions.sort(), REQUIRED_PERMISSIONS);
});

test("replaces the type of Notifee's foreground service with location", () => {
  assert.deepEqual(listManifestValues('service', 'android:foregroundServiceType'), ['location']);
  assert.deepEqual(listManifestValues('service', 'tools:replace'), [
    'android:foregroundServiceType',
  ]);
});

test('opens pramble:// links', () => {
  assert.deepEqual(listManifestValues('data', 'android:scheme'), ['pramble']);
});

test('disables backups', () => {
  assert.deepEqual(listManifestValues('application', 'android:allowBackup'), ['false']);
});

test('leaves cleartext traffic to the build type', () => {
  assert.deepEqual(listManifestValues('application', 'android:usesCleartextTraffic'), [
    '${usesCleartextTraffic}',
  ]);
});

test('has a source file for each class in the manifest', () => {
  const missingClasses = ['application', 'activity']
    .flatMap(tagName => listManifestValues(tagName, 'android:name'))
    .filter(name => !existsSync(`${MAIN_DIRECTORY}/java/com/pramble/${name?.slice(1)}.kt`));
  assert.deepEqual(missingClasses, []);
});

test('defines every referenced resource', () => {
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  const [, smallIcon] =
    readText('src/services/native/notificationEvents.ts').match(/smallIcon: '(\w+)'/) ?? [];
  const missingResources = [MANIFEST_PATH, ...resourcePaths]
    .flatMap(filePath => readText(filePath).match(/@\w+\/\w+/g) ?? [])
    .concat(`@drawable/${smallIcon}`)
    // AppCompat defines the abc_ resources.
    .filter(reference => !reference.includes('/abc_') && !definedResources.includes(reference));
  assert.deepEqual(missingResources, []);
});

test('packages the font and the map as assets', () => {
  const [, directory] =
    readText('android/app/build.gradle').match(/assets.srcDirs \+= "(.+)"/) ?? [];
  assert.ok(existsSync(`android/app/${directory}/fonts/Comfortaa-Bold.ttf`));
  assert.ok(existsSync(`android/app/${directory}/map/manifest.json`));
});

test('has no asset that the packaging tool drops or renames', () => {
  const affectedPaths = readdirSync('src/assets', { recursive: true, encoding: 'utf8' }).filter(
    entry => path.basename(entry).startsWith('_') || entry.endsWith('.gz'),
  );
  assert.deepEqual(affectedPaths, []);
});

for (const [directory, palette] of [
  ['values', palettes.light],
  ['values-night', palettes.dark],
] as const) {
  test(`${directory}/colors.xml uses only palette colours`, () => {
    const unknownColors = findElements(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`, 'color')
      .map(element => String(element.textContent))
      .filter(color => !Object.values(palette).includes(color));
    assert.deepEqual(unknownColors, []);
  });
}
