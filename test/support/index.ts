export { choose, fill, pick, settle, tap } from './actions';
export { createPhone, type Phone } from './createPhone';
