import type { AppInfo } from '../src/platform/AppServices';

const LINK_VARIABLES = {
  privacy: 'XINGYUAN_PRIVACY_URL',
  store: 'XINGYUAN_STORE_URL',
  tip: 'XINGYUAN_TIP_URL',
};

/** Returns the links whose variables are set in `environment`. */
export function readLinks(environment: Record<string, string | undefined>): AppInfo['links'] {
  const entries = Object.entries(LINK_VARIABLES).flatMap(([name, variable]) => {
    const url = environment[variable];
    if (!url) return [];
    if (!url.startsWith('https://') || !URL.canParse(url)) {
      throw new Error(`${variable} must be an https URL, but is "${url}"`);
    }
    return [[name, url]];
  });
  return Object.fromEntries(entries);
}
