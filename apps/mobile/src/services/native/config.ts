import Config from 'react-native-config';

/** android/app/release-checks.gradle and ios/check-api-url.sh apply this pattern at build time. */
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns `API_URL` without a trailing slash, or an empty string when it is not set. */
export function getApiUrl(): string {
  return (Config.API_URL ?? '').replace(/\/$/, '');
}

export function hasBugsnagApiKey(): boolean {
  return Boolean(Config.BUGSNAG_API_KEY);
}

export function assertHttpsApiUrl(): void {
  const apiUrl = Config.API_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an https:// URL in a release build, got "${apiUrl}". ` +
        'Set it in apps/mobile/.env and rebuild.',
    );
  }
}
