export { assemble, openCounted } from './assemble';
export { Binder } from './Binder';
export { createPdf, open, parse, prepare, serialize } from './files';
