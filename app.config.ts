import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL;
  // Expo sets NODE_ENV to production when it bundles a release. A development build gets its address from Metro.
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL in a release build, received ${JSON.stringify(apiUrl)}`);
  }
  return { ...config, extra: { apiUrl } };
}
