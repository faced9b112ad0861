import type { Page } from '@playwright/test';

/** Returns an array that receives the URL of each HTTP request to an origin other than `baseUrl`. */
export function trackExternalRequests(page: Page, baseUrl: string) {
  const urls: string[] = [];
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== new URL(baseUrl).origin) urls.push(request.url());
  });
  return urls;
}
