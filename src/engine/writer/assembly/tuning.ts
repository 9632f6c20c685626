import { copyStringIntoBuffer, PDFName, PDFStream } from 'pdf-lib';

// Corrections to pdf-lib 1.17.1 that no option or subclass can make.

const internName = PDFName.of;
const names = new Map<string, PDFName>();

// It decodes "#2F" but not "#2f", and would write such a name back as another. The cache spares it a pattern match.
PDFName.of = (text) => {
  let name = names.get(text);
  if (!name)
    names.set(text, (name = internName(text.replace(/#[\da-f]{2}/gi, (code) => code.toUpperCase()))));
  return name;
};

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
