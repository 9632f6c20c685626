import { absolute, type Resources } from './resources';

const MAX_IMPORT_DEPTH = 5;
const STRING = String.raw`"(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*'`;
const URL_CALL = String.raw`url\(\s*(?:${STRING}|[^"'()\s]*)\s*\)`;
/** Comments and strings are matched too, so that nothing inside them is taken for an address. */
const TOKENS = new RegExp(
  String.raw`/\*[^]*?\*/|@namespace[^;]*|@import\s*(${URL_CALL}|${STRING})([^;]*)|(${URL_CALL})|(@media[^{]*)|:defined\b|\\.|${STRING}`,
  'gi',
);

/** The copy is printed, but has to look as the page did on screen. */
export function forScreen(media: string): string {
  return media.replace(/\bprint\b/gi, 'speech').replace(/\bscreen\b/gi, 'all');
}

function addressIn(token: string): string {
  return token
    .replace(/^url\(\s*|\s*\)$/gi, '')
    .replace(/^["']|["']$/g, '')
    .replace(/\\([^\da-f])/gi, '$1');
}

const urlCall = (address: string): string => `url("${address.replace(/["\\]/g, '\\$&')}")`;

/** Null for a sheet from another origin. */
function rulesOf(sheet: CSSStyleSheet | null | undefined): CSSRule[] | null {
  try {
    return sheet ? [...sheet.cssRules] : null;
  } catch {
    return null;
  }
}

/** A browser cannot write back a shorthand with var() of which one part is overridden, but the source has it. */
async function textOf(sheet: CSSStyleSheet, rules: CSSRule[], resources: Resources): Promise<string> {
  const text = rules.map((rule) => rule.cssText).join('\n');
  if (!/[{;] [a-z][\w-]*: ;/.test(text)) return text;
  const source = sheet.href ? await resources.text(sheet.href) : sheet.ownerNode?.textContent;
  const parsed = new CSSStyleSheet();
  parsed.replaceSync(source ?? '');
  const ownRules = rules.filter((rule) => rule.type !== CSSRule.IMPORT_RULE);
  return source && parsed.cssRules.length === ownRules.length ? source : text;
}

interface Origin {
  base: string;
  /** The sheets that the CSS imports, where the browser lets them be read. */
  imports?: readonly CSSImportRule[];
  depth?: number;
}

/** The CSS with its images, fonts and imports inlined, or at their absolute addresses. */
export async function copyCss(css: string, origin: Origin, resources: Resources): Promise<string> {
  const { base, imports = [], depth = 0 } = origin;

  async function copyImport(written: string, conditions: string): Promise<string> {
    const address = absolute(written, base);
    const sheet = imports.find((rule) => rule.href === written)?.styleSheet;
    const copy = depth < MAX_IMPORT_DEPTH ? await copySheet(sheet, address, resources, depth + 1) : null;
    const target = copy === null ? address : `data:text/css;charset=utf-8,${encodeURIComponent(copy)}`;
    return `@import ${urlCall(target)}${forScreen(conditions)}`;
  }

  async function copyToken([token, imported, conditions = '', call, media]: string[]): Promise<string> {
    if (imported) return copyImport(addressIn(imported), conditions);
    if (media) return forScreen(media);
    // Without its script no custom element is defined, and pages hide those that are not.
    if (token === ':defined') return ':is(*)';
    if (!call || /^(#|data:|$)/.test(addressIn(call))) return token ?? '';
    const address = absolute(addressIn(call), base);
    return urlCall((await resources.inlined(address)) ?? address);
  }

  const copies = (await Promise.all([...css.matchAll(TOKENS)].map(copyToken))).values();
  return css.replace(TOKENS, () => copies.next().value ?? '');
}

/** A sheet's rules as they are now, those added by script included. Null when it cannot be read. */
export async function copySheet(
  sheet: CSSStyleSheet | null | undefined,
  base: string,
  resources: Resources,
  depth: number = 0,
): Promise<string | null> {
  const rules = rulesOf(sheet);
  const css = sheet && rules ? await textOf(sheet, rules, resources) : await resources.text(base);
  const imports = rules?.filter((rule): rule is CSSImportRule => rule.type === CSSRule.IMPORT_RULE);
  return css === null ? null : copyCss(css, { base, imports, depth }, resources);
}
