const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** Resolves a path that the API returned. An absolute URL is returned unchanged. */
export function resolveApiUrl(apiUrl: string, pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? `${apiUrl}${pathOrUrl}` : pathOrUrl;
}

/** Returns the API URL without a trailing slash. Throws if a release build's is not https. */
export function parseApiUrl(
  configuredUrl: string | undefined,
  {isRelease}: {isRelease: boolean},
): string {
  const apiUrl = (configuredUrl ?? '').trim().replace(/\/+$/, '');
  if (isRelease && !/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, but is "${apiUrl}".`,
    );
  }
  return apiUrl || DEVELOPMENT_API_URL;
}
