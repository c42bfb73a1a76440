export * from './finishingOrder.js';
export * from './resultForm.js';
export * from './resultCommand.js';
