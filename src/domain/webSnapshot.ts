import { Refusal } from './errors';
import { portableName } from './exportNames';
import { formatSize, MEGABYTE } from './format';
import { fitDocumentName, tidyName } from './names';
import type { Size } from './pageGeometry';

/** Of the message that carries a page, in characters. */
export const MAX_CAPTURE_LENGTH = 24 * MEGABYTE;
const MAX_TEXT_LENGTH = 300;

/** A webpage as it stood. The page itself can forge one, so nothing in it is trusted. */
export interface Snapshot {
  title: string;
  html: string;
  /** Without one, a browser lays the page out by older rules. */
  hasDoctype: boolean;
}

export type CaptureReply = Snapshot | { error: string };

const PRINT_POLICY = [
  "default-src 'none'",
  'img-src data: https:',
  'font-src data: https:',
  "style-src 'unsafe-inline' data: https:",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function parseReply(json: string): Partial<Record<keyof Snapshot | 'error', unknown>> {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}

export function readSnapshot(json: string): Snapshot {
  if (json.length > MAX_CAPTURE_LENGTH)
    throw new Refusal(`This page is too large to save. The limit is ${formatSize(MAX_CAPTURE_LENGTH)}.`);
  const { title, html, hasDoctype, error } = parseReply(json);
  if (typeof title === 'string' && typeof html === 'string')
    return { title: title.slice(0, MAX_TEXT_LENGTH), html, hasDoctype: hasDoctype === true };
  const cause = typeof error === 'string' ? `: ${error.slice(0, MAX_TEXT_LENGTH)}` : '';
  throw new Refusal(`This page can't be saved${cause}`);
}

/**
 * The HTML to print. Its policy comes before any of the page's markup, and later policies can only add limits.
 * A policy does not stop a refresh to another address, so no meta element of the page's survives.
 */
export function printableHtml({ html, hasDoctype }: Snapshot, paper: Size, margin: number): string {
  return [
    hasDoctype ? '<!doctype html>' : '',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${PRINT_POLICY}">`,
    '<meta name="referrer" content="no-referrer">',
    html.replace(/<(?=meta[\s/>])/gi, '&lt;'),
    `<style>@page{size:${paper.width}pt ${paper.height}pt!important;margin:${margin}pt!important}`,
    '*{-webkit-print-color-adjust:exact!important;print-color-adjust:exact!important}',
    // An entrance would otherwise be printed at its first, often invisible, frame.
    '*,::before,::after{animation-duration:0s!important;animation-delay:0s!important}</style>',
  ].join('');
}

export function capturedName(title: string, address: string): string {
  const stem = tidyName(title) || new URL(address).hostname;
  return portableName(fitDocumentName(stem.replace(/\.pdf$/i, ''), '.pdf'), 'pdf');
}
