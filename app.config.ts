import type { ConfigContext, ExpoConfig } from 'expo/config';

const WATCH_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@bacons/apple-targets', { root: './watch/watchos' }],
  './plugins/withWearApp.ts',
];

/** Extends app.json. The watch apps are optional, as a watchOS compile error fails the iOS build. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return process.env.DAYSTRIDE_WATCH_APPS === '1'
    ? { ...config, plugins: [...(config.plugins ?? []), ...WATCH_PLUGINS] }
    : config;
}
