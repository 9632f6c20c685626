// The browser build shows no webpage, so no site leaves anything behind.

export function eraseCookies(): void {}

export function CookieEraser(): null {
  return null;
}

export function clearStoredSiteData(): void {}
