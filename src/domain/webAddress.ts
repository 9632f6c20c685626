import { toASCII } from 'punycode/';

import { Refusal } from './errors';

const MAX_ADDRESS_LENGTH = 8000;
/** "example.com:8080" starts like a scheme too, but has a port after its colon. */
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i;
const HOST = /^(\[[\da-f:.]+\]|[a-z\d_-]+(\.[a-z\d_-]+)*\.?)$/;
const PASTED_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export const ONLY_WEB_ADDRESSES = 'Only http and https addresses can be opened';

/** Null for anything but an http or https address. */
export function webAddressOf(text: string): URL | null {
  try {
    const address = new URL(text);
    if (!/^https?:$/.test(address.protocol)) return null;
    // The URL class on tablets leaves a host such as bücher.de as it is, and WebViews report it encoded.
    address.hostname = toASCII(address.hostname.normalize('NFKC').toLowerCase());
    return HOST.test(address.hostname) ? address : null;
  } catch {
    return null;
  }
}

/** Without a scheme it counts as http, which like any http address is tried as https first. */
export function acceptAddress(typed: string): URL {
  const text = typed.replace(PASTED_MARKS, '').trim();
  if (!text) throw new Refusal('Enter a web address');
  if (text.length > MAX_ADDRESS_LENGTH) throw new Refusal('That address is too long');
  const scheme = SCHEME.exec(text)?.[1];
  if (scheme && !/^https?$/i.test(scheme)) throw new Refusal(ONLY_WEB_ADDRESSES);
  const address = webAddressOf(scheme ? text : `http://${text}`);
  if (!address) throw new Refusal("That isn't a web address. Enter one such as example.com");
  if (address.username || address.password)
    throw new Refusal('Enter the address without a user name or password');
  return address;
}

export function isSecure(address: string): boolean {
  return address.startsWith('https:');
}

export function secureFormOf(address: URL): URL {
  return new URL(address.href.replace(/^http:/, 'https:'));
}

/** What is shown and recorded: a link may carry a password. */
export function withoutCredentials(address: URL): string {
  return address.origin + address.pathname + address.search + address.hash;
}
