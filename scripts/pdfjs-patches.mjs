// The changes that the build makes to PDF.js's worker. It fails if an upgrade has changed the code that one replaces.
import { readFileSync } from 'node:fs';

const PAGE_LIST_WALK = 'for (let last = kids.length - 1; last >= 0; last--) {\n        const lastKid';

const PATCHES = {
  // To find any page, PDF.js reads every page of a flat page tree, and those may be spread over the whole file.
  // Where a long list has one entry for each page that it counts, go straight to the entry.
  'long page lists': [
    PAGE_LIST_WALK,
    `if (count === kids.length && count > 64) {
      const kid = kids[pageIndex - currentPageIndex];
      const entry = kid instanceof Ref ? await xref.fetchAsync(kid) : null;
      if (entry instanceof Dict && !entry.has("Kids")) return [entry, kid];
    }
    ${PAGE_LIST_WALK}`,
  ],
  // PDF.js turns right-to-left text round letter by letter, also within a glyph, whose letters are in reading
  // order already. Turning those round first leaves them right.
  'right-to-left ligatures': [
    'const glyphUnicode = glyph.unicode;',
    String.raw`let glyphUnicode = glyph.unicode;
    if (glyphUnicode >= "\u0590" && !font.vertical) {
      const letters = normalizeUnicode(glyphUnicode);
      if (/^(?:(?!\p{N})[\p{scx=Arabic}\p{scx=Hebrew} ])+$/u.test(letters))
        glyphUnicode = [...letters].reverse().join("");
    }`,
  ],
  // A soft hyphen in a page's content is a hyphen that is drawn. PDF.js would drop it, and its width.
  'soft hyphens': [
    'if (category.isInvisibleFormatMark) {',
    String.raw`if (category.isInvisibleFormatMark && glyph.unicode !== "\xad") {`,
  ],
};

export const pdfjsPatches = {
  name: 'pdfjs-patches',
  setup(bundler) {
    bundler.onLoad({ filter: /pdf\.worker\.mjs$/ }, ({ path }) => {
      let contents = readFileSync(path, 'utf8');
      for (const [name, [original, patched]] of Object.entries(PATCHES)) {
        const parts = contents.split(original);
        if (parts.length !== 2) throw new Error(`PDF.js has changed: revise the patch for ${name}.`);
        contents = parts.join(patched);
      }
      return { contents };
    });
  },
};
