import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

import {
  withFinalizedMod,
  withPlugins,
  withSettingsGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const GRADLE_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wearos')
`;

const withWearModule: ConfigPlugin = (config) =>
  withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(GRADLE_SETTINGS)) {
      modConfig.modResults.contents += GRADLE_SETTINGS;
    }
    return modConfig;
  });

/** Copies the phone's launcher icons, once generated, to a resource directory of the Wear module. */
const withWearIcons: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      const outputDirectory = path.join(platformProjectRoot, 'wear-icons');
      const names = await readdir(sourceDirectory);
      for (const name of names.filter((candidate) => candidate.startsWith('mipmap-'))) {
        await cp(path.join(sourceDirectory, name), path.join(outputDirectory, name), {
          recursive: true,
        });
      }
      return modConfig;
    },
  ]);

const withWearApp: ConfigPlugin = (config) => withPlugins(config, [withWearModule, withWearIcons]);

export default withWearApp;
