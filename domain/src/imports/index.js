export * from './exportCsv.js';
export * from './importPlan.js';
export * from './importSchemas.js';
export * from './parseResults.js';
