export { examples } from './examples';
export { phrases } from './phrases';
export { terms } from './terms';
