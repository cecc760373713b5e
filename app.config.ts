import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The app is in English. On an Arabic or Hebrew phone, Android would mirror its layout and charts. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });

/** Adds the operator's own identifiers to app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID;
  return withLeftToRightLayout({
    ...config,
    name: 'Clubform',
    slug: 'clubform',
    ios: { ...config.ios, bundleIdentifier: applicationId ?? config.ios?.bundleIdentifier },
    android: {
      ...config.android,
      package: applicationId ?? config.android?.package,
      // Android obtains its push token from the Firebase project that this file names.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
  });
}
