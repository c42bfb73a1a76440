export * from './chips.js';
export * from './identity.js';
export * from './logo.js';
export * from './tokens.js';
export { layoutShareCard } from './shareCard/layoutShareCard.js';
