export { fill, pick, settle, tap } from './actions';
export { createPhone, type Phone } from './createPhone';
export { choose, chosenIn } from './pickers';
