export { assemble } from './assemble';
export { Binder } from './Binder';
export { createPdf, parse, serialize } from './files';
