export { CARGO_SUBJECTS, createCargoSvg } from './cargo';
export { createReceiptSvg } from './receipt';
export { createSignatureSvg } from './signature';
