// Reads the native projects that .ci/check-prebuild generates in PREBUILD_DIRECTORY.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

export const getOutputPath = (...segments) =>
  path.join(process.env.PREBUILD_DIRECTORY, ...segments);

export const readText = (filePath) => readFileSync(filePath, 'utf8');
export const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
export const readPlist = (filePath) => plist.parse(readText(filePath));

/** Returns the short names of the permissions that the manifests request and remove. */
export async function readPermissions(...manifestPaths) {
  const documents = await Promise.all(manifestPaths.map(readXml));
  const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = (element) => element.$['android:name'].replace('android.permission.', '');
  const isRemoval = (element) => element.$['tools:node'] === 'remove';
  const removed = new Set(elements.filter(isRemoval).map(getName));
  const requested = new Set(elements.map(getName).filter((name) => !removed.has(name)));
  return { requested: [...requested].sort(), removed: [...removed].sort() };
}

export function runAutolinking(command, platform) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));
}

/** Returns the manifests of the linked libraries, which Gradle merges into the app's. */
export function findLibraryManifests() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    (expoModule) => expoModule.projects ?? [],
  );
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map((dependency) => dependency.platforms.android);
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}
