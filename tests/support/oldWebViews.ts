import { readFileSync } from 'node:fs';

/** The oldest WebViews that the app supports, by MDN's names for them. */
export const SAFARI = { browser: 'safari_ios', version: 16.4 };
export const ANDROID_WEBVIEW = { browser: 'webview_android', version: 110 };

function isIn({ __compat }, { browser, version }) {
  return [__compat.support[browser]].flat().some((support) => {
    const {
      version_added: added,
      version_removed: removed,
      flags,
      prefix,
      alternative_name: alias,
    } = support;
    const numberOf = (text) => parseFloat(String(text).replace('≤', ''));
    return numberOf(added) <= version && !(numberOf(removed) <= version) && !flags && !prefix && !alias;
  });
}

/** `[owner, member]` for each global and each member of one that the WebView lacks, by MDN's data. */
function missingFrom(webView) {
  const { api, javascript } = JSON.parse(readFileSync(require.resolve('@mdn/browser-compat-data'), 'utf8'));
  const lacking = (owner, feature) => {
    const members = Object.entries(feature).filter(([name]) => name !== '__compat');
    return members.flatMap(([name, member]) => {
      if (!member.__compat || name === owner) return [];
      return isIn(member, webView) ? [] : [[owner, name.replace(/_static$/, '')]];
    });
  };
  const globals = { ...api, ...javascript.builtins };
  return [
    ...Object.entries(globals).flatMap(([name, feature]) => lacking(name, feature)),
    ...lacking('globalThis', globals),
    // MDN counts this one as present wherever iterators have a prototype.
    ['globalThis', 'Iterator'],
  ];
}

/** Runs in the page and in each worker. */
function remove(missing) {
  for (const [name, member] of missing) {
    const owner = name === 'TypedArray' ? Object.getPrototypeOf(Int8Array) : globalThis[name];
    const key = member.startsWith('@@') ? Symbol[member.slice(2)] : member;
    // A window's and a worker's members belong to the global object itself.
    const isScope = /^Window$|WorkerGlobalScope$/.test(name) && owner;
    for (const holder of [owner, owner?.prototype, isScope && globalThis])
      if (holder) Reflect.deleteProperty(holder, key);
  }
  if (Promise.withResolvers || [].values().map || URL.parse)
    throw new Error('The newer APIs are still there');
}

/** A script that takes away every global, method and property that the WebView lacks. */
export function ageingScript(webView) {
  return `(${remove})(${JSON.stringify(missingFrom(webView))});`;
}
