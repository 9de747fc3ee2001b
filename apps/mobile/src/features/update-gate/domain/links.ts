/** The store's own app first, since that skips the browser, then its web page. */
export function storeLinks(page: string | null | undefined): string[] {
  if (!page) return [];
  const inStoreApp = page
    .replace(/^https:\/\/(?=(apps|itunes)\.apple\.com\/)/, 'itms-apps://')
    .replace(/^https:\/\/play\.google\.com\/store\/apps\/(?=details\?)/, 'market://');
  return [...new Set([inStoreApp, page])];
}

export const phoneLink = (number: string): string => `tel:${number.replace(/[^\d+]/g, '')}`;

export const siteName = (url: string): string => url.replace(/^https:\/\/(www\.)?|\/$/g, '');
