// Writes a live document as HTML. Elements are told apart by name, since each frame has classes of its own.
import { paperStyles } from './layout';
import { absolute, type Resources } from './resources';
import { copyCss, copySheet, forScreen } from './styles';

const LEFT_OUT = /^(script|noscript|template|meta|base|source|track|object|embed|noembed|noframes)$/;
const VOID = /^(area|br|col|hr|img|input|link|wbr)$/;
const DROPPED_ATTRIBUTE = /^(on.*|srcset|sizes|loading|decoding|crossorigin|integrity|srcdoc|autofocus)$/;
const ATTRIBUTE_NAME = /^[^\s"'<>/=]+$/;
/** What places a canvas or a video, which rules that name the element would no longer give its picture. */
const PLACEMENT = ['display', 'position', 'top', 'left', 'width', 'height', 'margin', 'object-fit'];

type Attributes = Map<string, string>;

interface Copying {
  resources: Resources;
  paperStyles: Map<Element, string>;
}

const escapeText = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function tag(name: string, attributes: Iterable<[string, string]>, content: string = ''): string {
  const written = [...attributes].map(
    ([key, value]) => ` ${key}="${escapeText(value).replace(/"/g, '&quot;')}"`,
  );
  return `<${name}${written.join('')}>${VOID.test(name) ? '' : `${content}</${name}>`}`;
}

async function copyStyleSheet(sheet: CSSStyleSheet | null, base: string, copying: Copying): Promise<string> {
  if (!sheet || sheet.disabled) return '';
  const media: [string, string] = ['media', forScreen(sheet.media.mediaText)];
  const css = await copySheet(sheet, sheet.href ?? base, copying.resources);
  if (css === null) return tag('link', [['rel', 'stylesheet'], ['href', sheet.href ?? ''], media]);
  // Inside an SVG, HTML reads a style's text as markup, so it may hold no "<" but in a range such as (a < b).
  return tag('style', [media], css.replace(/<(?=[a-z/!?])/gi, '\\3c '));
}

async function copyChildren(parent: Element | ShadowRoot, copying: Copying): Promise<string> {
  const copies = [...parent.childNodes].map((node) => {
    if (node.nodeType === Node.ELEMENT_NODE) return copyElement(node as Element, copying);
    return node.nodeType === Node.TEXT_NODE ? escapeText(node.nodeValue ?? '') : '';
  });
  return (await Promise.all(copies)).join('');
}

async function copyAdoptedSheets(root: Document | ShadowRoot, copying: Copying): Promise<string> {
  const copies = [...root.adoptedStyleSheets].map((sheet) => copyStyleSheet(sheet, root.baseURI, copying));
  return (await Promise.all(copies)).join('');
}

async function copyShadowRoot(root: ShadowRoot, copying: Copying): Promise<string> {
  const parts = await Promise.all([copyChildren(root, copying), copyAdoptedSheets(root, copying)]);
  return tag('template', [['shadowrootmode', 'open']], parts.join(''));
}

async function imageAddress(image: HTMLImageElement, resources: Resources): Promise<string> {
  const address = image.currentSrc || image.src;
  return (
    (await resources.inlined(address)) ??
    resources.pixelsOf(image, image.naturalWidth, image.naturalHeight) ??
    address
  );
}

async function stillOf(element: HTMLCanvasElement | HTMLVideoElement, resources: Resources): Promise<string> {
  if (!('poster' in element)) return resources.pixelsOf(element, element.width, element.height) ?? '';
  if (element.poster) return (await resources.inlined(element.poster)) ?? element.poster;
  return resources.pixelsOf(element, element.videoWidth, element.videoHeight) ?? '';
}

/** An icon from a sprite file, which a page of another origin could not refer to. */
async function copySprite(address: string, copying: Copying): Promise<string> {
  const [file = '', id = ''] = address.split('#');
  const text = await copying.resources.text(file);
  try {
    const icon = new DOMParser().parseFromString(text ?? '', 'image/svg+xml').getElementById(id);
    return icon && !icon.querySelector('use') ? tag('defs', [], await copyElement(icon, copying)) : '';
  } catch {
    // The page's Trusted Types policy forbids parsing.
    return '';
  }
}

function setFlag(attributes: Attributes, name: string, isSet: boolean): void {
  if (isSet) attributes.set(name, '');
  else attributes.delete(name);
}

/** Its attributes, with addresses and styles that work away from the page. */
async function attributesOf(element: Element, copying: Copying): Promise<Attributes> {
  const { resources } = copying;
  const base = element.baseURI;
  const attributes: Attributes = new Map();
  for (const { name, value } of [...element.attributes]) {
    if (DROPPED_ATTRIBUTE.test(name) || !ATTRIBUTE_NAME.test(name)) continue;
    const isLink = name === 'href' || name === 'xlink:href';
    const isPicture =
      name === 'background' ||
      (isLink && element.localName === 'image') ||
      (name === 'src' && element.localName === 'input');
    if (name === 'style') attributes.set(name, await copyCss(value, { base }, resources));
    else if (isPicture)
      attributes.set(name, (await resources.inlined(absolute(value, base))) ?? absolute(value, base));
    else if (isLink && !value.startsWith('#')) {
      const address = absolute(value, base);
      if (/^(https?|mailto):/.test(address)) attributes.set(name, address);
    } else if (name !== 'src') attributes.set(name, value);
  }
  const added = copying.paperStyles.get(element);
  if (added) attributes.set('style', `${attributes.get('style') ?? ''};${added}`);
  return attributes;
}

async function copyElement(element: Element, copying: Copying): Promise<string> {
  const { resources } = copying;
  const name = element.localName;
  if (LEFT_OUT.test(name)) return '';
  if (name === 'style' || name === 'link')
    return copyStyleSheet((element as HTMLStyleElement).sheet, element.baseURI, copying);
  const attributes = await attributesOf(element, copying);

  switch (name) {
    case 'img': {
      const image = element as HTMLImageElement;
      attributes.set('src', await imageAddress(image, resources));
      // Without its srcset, a picture for a dense screen would be drawn larger.
      if (image.currentSrc !== image.src && image.width > 0 && !attributes.has('width'))
        attributes.set('width', String(image.width));
      return tag(name, attributes);
    }
    case 'canvas':
    case 'video': {
      const computed = getComputedStyle(element);
      const placement = PLACEMENT.map((property) => `${property}:${computed.getPropertyValue(property)};`);
      attributes.set('style', `${placement.join('')}${attributes.get('style') ?? ''}`);
      attributes.set('src', await stillOf(element as HTMLCanvasElement | HTMLVideoElement, resources));
      return tag('img', attributes.set('alt', ''));
    }
    case 'iframe': {
      const page = (element as HTMLIFrameElement).contentDocument;
      if (page?.body) attributes.set('srcdoc', await copyDocument(page, resources));
      return tag(name, attributes);
    }
    case 'input': {
      const { type, value, checked } = element as HTMLInputElement;
      if (type === 'hidden') return '';
      setFlag(attributes, 'checked', checked);
      if (value || attributes.has('value'))
        attributes.set('value', type === 'password' ? '*'.repeat(value.length) : value);
      return tag(name, attributes);
    }
    case 'textarea':
      return tag(name, attributes, `\n${escapeText((element as HTMLTextAreaElement).value)}`);
    case 'option':
      setFlag(attributes, 'selected', (element as HTMLOptionElement).selected);
      break;
    case 'use': {
      const address = attributes.get('href') ?? attributes.get('xlink:href') ?? '#';
      if (address.startsWith('#')) break;
      attributes.set('href', `#${address.split('#')[1] ?? ''}`);
      return (await copySprite(address, copying)) + tag(name, attributes);
    }
  }
  const parts = await Promise.all([
    element.shadowRoot ? copyShadowRoot(element.shadowRoot, copying) : '',
    // HTML drops a line break that comes first in these.
    name === 'pre' ? '\n' : '',
    copyChildren(element, copying),
    name === 'body' ? copyAdoptedSheets(element.ownerDocument, copying) : '',
  ]);
  return tag(name, attributes, parts.join(''));
}

export function copyDocument(page: Document, resources: Resources): Promise<string> {
  return copyElement(page.documentElement, { resources, paperStyles: paperStyles(page) });
}
