export { type Operand, valueIn } from './operands';
export { type Operation, operationsIn } from './operations';
export { OwnResources } from './OwnResources';
export { contentOf, decoded, resourcesOf, setContent } from './streams';
export { wrapContent } from './wrapContent';
export { operation, type Splice, spliced } from './writing';
