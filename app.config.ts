import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set: copy .env.example to .env and fill it in.`);
  return value;
}

function getApiUrl(): URL {
  const value = requireVariable('API_URL', process.env.API_URL);
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`API_URL must be an address such as https://api.example.com, not "${value}".`);
  }
  return new URL(value);
}

/** Without its key the map crashes the app. Only the platform that is being built needs one. */
const withRequiredMapKeys: ConfigPlugin = (config) => {
  const checkedConfig = withAndroidManifest(config, (androidConfig) => {
    requireVariable('GOOGLE_MAPS_ANDROID_KEY', process.env.GOOGLE_MAPS_ANDROID_KEY);
    return androidConfig;
  });
  return withInfoPlist(checkedConfig, (iosConfig) => {
    requireVariable('GOOGLE_MAPS_IOS_KEY', process.env.GOOGLE_MAPS_IOS_KEY);
    return iosConfig;
  });
};

/** Adds the values that come from the environment to app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = getApiUrl();
  const usesCleartext = apiUrl.protocol === 'http:';
  return withRequiredMapKeys({
    ...(config as ExpoConfig),
    extra: { apiUrl: apiUrl.href.replace(/\/$/, '') },
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // A development build loads its bundle from the local network.
          NSAllowsLocalNetworking: true,
          NSExceptionDomains: usesCleartext
            ? { [apiUrl.hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } }
            : {},
        },
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-build-properties', { android: { usesCleartextTraffic: usesCleartext } }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
  });
}
