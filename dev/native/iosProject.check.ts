import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { project, type ProjectObject } from 'xcode';
import { readText } from './commands';

const ASSET_CATALOG = 'ios/Pramble/Images.xcassets';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PROJECT_PATH = 'ios/Pramble.xcodeproj/project.pbxproj';
const REQUIRED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationTemporaryUsageDescriptionDictionary',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

type InfoPlist = Record<string, unknown> & {
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  UIAppFonts: string[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
};
type PrivacyManifest = Record<
  'NSPrivacyAccessedAPITypes' | 'NSPrivacyCollectedDataTypes',
  Record<string, string>[]
>;

const info = plist.parse(readText('ios/Pramble/Info.plist')) as InfoPlist;
const privacy = plist.parse(readText('ios/Pramble/PrivacyInfo.xcprivacy')) as PrivacyManifest;
const { objects } = project(PROJECT_PATH).parseSync().hash.project;

function listObjects(type: string): ProjectObject[] {
  return Object.values(objects[type] ?? {}).filter(value => typeof value === 'object');
}

function getPath(fileReference: ProjectObject | undefined): string {
  return fileReference?.path?.replaceAll('"', '') ?? '';
}

const bundledResources = listObjects('PBXResourcesBuildPhase')
  .flatMap(phase => phase.files ?? [])
  .map(({ value }) => objects.PBXFileReference?.[objects.PBXBuildFile?.[value]?.fileRef ?? '']);
const bundledNames = bundledResources.map(resource => path.basename(getPath(resource)));

test('defines every object that the project references', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const referencedIds = readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g) ?? [];
  assert.deepEqual(
    referencedIds.filter(id => !definedIds.includes(id)),
    [],
  );
});

test('has every file that the project references', () => {
  const missingPaths = listObjects('PBXFileReference')
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(getPath)
    // "pod install" generates the support files.
    .filter(filePath => !filePath.startsWith('Target Support Files/'))
    .filter(filePath => !existsSync(`ios/${filePath}`));
  assert.deepEqual(missingPaths, []);
});

test('uses the bundle identifier com.pramble in both configurations', () => {
  const identifiers = listObjects('XCBuildConfiguration').flatMap(
    configuration => configuration.buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? [],
  );
  assert.deepEqual(identifiers, ['com.pramble', 'com.pramble']);
});

test('bundles the map as a folder reference, which keeps its directories', () => {
  const map = bundledResources.find(resource => getPath(resource) === '../src/assets/map');
  assert.equal(map?.lastKnownFileType, 'folder');
});

test('registers the heading font and the icon font', () => {
  const bundledFonts = bundledNames.filter(name => name.endsWith('.ttf'));
  assert.deepEqual(info.UIAppFonts, [...bundledFonts, ...readdirSync(ICON_FONT_DIRECTORY)]);
});

test('has every image that the asset catalog lists', () => {
  const missingPaths = readdirSync(ASSET_CATALOG)
    .filter(name => name.endsWith('set'))
    .flatMap(name => {
      const contents = JSON.parse(readText(`${ASSET_CATALOG}/${name}/Contents.json`));
      const images: { filename: string }[] = contents.images ?? [];
      return images.map(image => `${ASSET_CATALOG}/${name}/${image.filename}`);
    })
    .filter(imagePath => !existsSync(imagePath));
  assert.deepEqual(missingPaths, []);
});

test("has the launch screen's image and colour", () => {
  assert.ok(existsSync(`${ASSET_CATALOG}/${info.UILaunchScreen.UIImageName}.imageset`));
  assert.ok(existsSync(`${ASSET_CATALOG}/${info.UILaunchScreen.UIColorName}.colorset`));
});

test('explains every permission', () => {
  assert.deepEqual(
    REQUIRED_USAGE_DESCRIPTIONS.filter(key => !info[key]),
    [],
  );
});

test('declares the location background mode', () => {
  assert.deepEqual(info.UIBackgroundModes, ['location']);
});

test('opens pramble:// links', () => {
  assert.deepEqual(info.CFBundleURLTypes[0]?.CFBundleURLSchemes, ['pramble']);
  assert.match(readText('ios/Pramble/AppDelegate.swift'), /RCTLinkingManager\.application/);
});

test('bundles the privacy manifest', () => {
  assert.ok(bundledNames.includes('PrivacyInfo.xcprivacy'));
});

test('gives a reason for each restricted API that the libraries use', () => {
  assert.deepEqual(
    privacy.NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType).sort(),
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      name => `NSPrivacyAccessedAPICategory${name}`,
    ),
  );
});

test('declares that precise location is collected', () => {
  const types = privacy.NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType);
  assert.ok(types.includes('NSPrivacyCollectedDataTypePreciseLocation'));
});

test('compiles a handler for each permission that the app requests', () => {
  const [, handlers = ''] = readText('ios/Podfile').match(/setup_permissions\(\[(.*?)\]/s) ?? [];
  assert.deepEqual(handlers.match(/\w+/g), [
    'LocationAccuracy',
    'LocationAlways',
    'LocationWhenInUse',
    'Notifications',
  ]);
});

test("runs MapLibre's post-install hook", () => {
  assert.match(readText('ios/Podfile'), /^\s*\$MLRN\.post_install\(installer\)/m);
});
