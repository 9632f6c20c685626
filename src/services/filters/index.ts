export { applyFilter } from './applyFilter';
export { type FilterPreview, preparePreview } from './preview';
