import type { ConfigContext } from 'expo/config';

/** Adds the operator's own identifiers to app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const applicationId = process.env.APPLICATION_ID;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: applicationId ?? config.ios?.bundleIdentifier },
    android: {
      ...config.android,
      package: applicationId ?? config.android?.package,
      // Android obtains its push token from the Firebase project that this file names.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
  };
}
