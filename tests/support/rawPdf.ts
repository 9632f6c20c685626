/** A stream object. `entries` go into its dictionary. */
export const stream = (data, entries = '') =>
  `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;

/** Content that shows the words in font /F. */
export const words = (text) => `BT /F 18 Tf 20 150 Td (${text}) Tj ET`;

export const HELVETICA = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';

/**
 * A PDF written by hand, for what pdf-lib would never write. `objects` holds bodies by name, and "@name" refers
 * to one. The first is the catalog. `strays` are [name, body] versions that come last and are not cross-referenced.
 */
export function rawPdf(objects, strays = []) {
  const names = Object.keys(objects);
  const numbers = new Map(names.map((name, index) => [name, index + 1]));
  const numberOf = (name) => {
    if (!numbers.has(name)) throw new Error(`The fixture has no object ${name}`);
    return numbers.get(name);
  };
  let file = '%PDF-1.7\n';
  const offsets = [...Object.entries(objects), ...strays].map(([name, body]) => {
    const offset = file.length;
    file += `${numberOf(name)} 0 obj\n${body.replace(/@(\w+)/g, (_, to) => `${numberOf(to)} 0 R`)}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = names.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.slice(0, names.length).join('')}`;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + table + trailer, 'latin1');
}

/**
 * The objects of three pages, @p1 to @p3, that say "One", "SECRET-42" and "Three" and inherit their size and
 * @resources. `catalog`, `resources` and `p1` to `p3` add entries. Any other key adds or replaces an object.
 */
export function threePages({ catalog = '', resources = '', p1 = '', p2 = '', p3 = '', ...objects } = {}) {
  const page = (number, entries) => `<< /Type /Page /Parent @pages /Contents @c${number} ${entries} >>`;
  return {
    catalog: `<< /Type /Catalog /Pages @pages ${catalog} >>`,
    pages: '<< /Type /Pages /Count 3 /Kids [@p1 @p2 @p3] /MediaBox [0 0 300 200] /Resources @resources >>',
    resources: `<< /Font << /F @font >> ${resources} >>`,
    font: HELVETICA,
    p1: page(1, p1),
    p2: page(2, p2),
    p3: page(3, p3),
    c1: stream(words('One')),
    c2: stream(words('SECRET-42')),
    c3: stream(words('Three')),
    ...objects,
  };
}

export const link = (target) => `<< /Type /Annot /Subtype /Link /Rect [10 10 60 30] ${target} >>`;

export const form = (content, entries = '') =>
  stream(content, `/Subtype /Form /BBox [0 0 300 200] ${entries}`);

/** A text field's widget, drawn with the appearance that `entries` give it. */
export const widget = (entries) => `<< /Type /Annot /Subtype /Widget /Rect [20 40 200 70] /F 4 ${entries} >>`;

export const appearance = (text) =>
  stream(
    `BT /F 12 Tf 2 10 Td (${text}) Tj ET`,
    '/Subtype /Form /BBox [0 0 180 30] /Resources << /Font << /F @font >> >>',
  );

/** An outline from `[title, entries, children]`, as objects. The root is @outline. */
export function outline(items, parent = 'outline') {
  const nameAt = (index) => `${parent}_${index}`;
  const ends = (name, { length }) =>
    length > 0 ? `/First @${name}_0 /Last @${name}_${length - 1} /Count ${length}` : '';
  const objects = parent === 'outline' ? { outline: `<< ${ends(parent, items)} >>` } : {};
  items.forEach(([title, entries, children = []], index) => {
    const previous = index > 0 ? `/Prev @${nameAt(index - 1)}` : '';
    const next = index + 1 < items.length ? `/Next @${nameAt(index + 1)}` : '';
    const links = `/Parent @${parent} ${previous} ${next} ${ends(nameAt(index), children)}`;
    objects[nameAt(index)] = `<< /Title (${title}) ${entries} ${links} >>`;
    Object.assign(objects, outline(children, nameAt(index)));
  });
  return objects;
}
