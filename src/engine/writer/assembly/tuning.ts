import { copyStringIntoBuffer, PDFName, PDFNumber, PDFRef, PDFStream } from 'pdf-lib';

// Changes to pdf-lib 1.17.1 that no option or subclass can make. Each keeps the meaning of the call.

function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}

const [makeName, makeNumber, makeRef] = [PDFName.of, PDFNumber.of, PDFRef.of];

// It decodes "#2F" but not "#2f", and would write such a name back as another.
PDFName.of = remembered((text) => makeName(text.replace(/#[\da-f]{2}/gi, (code) => code.toUpperCase())));

// It formats text for every number and reference that it meets, and a long file has millions.
PDFNumber.of = remembered(makeNumber);
const firstGeneration: PDFRef[] = [];
PDFRef.of = (number, generation = 0) =>
  generation === 0 ? (firstGeneration[number] ??= makeRef(number)) : makeRef(number, generation);

// It copies stream data one byte at a time.
PDFStream.prototype.copyBytesInto = function (this: PDFStream, buffer, start) {
  this.updateDict();
  const contents = this.getContents();
  let offset = start + this.dict.copyBytesInto(buffer, start);
  offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
  buffer.set(contents, offset);
  offset += contents.length;
  return offset + copyStringIntoBuffer('\nendstream', buffer, offset) - start;
};
