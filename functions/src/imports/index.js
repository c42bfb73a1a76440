import { finishImportSchema, importChunkSchema, importIdsSchema } from '@feltnight/domain/imports';
import { finishImport } from './finishImport.js';
import { importChunk } from './importChunk.js';
import { undoImport } from './undoImport.js';

export const importOperations = {
  importChunk: { access: 'organiser', schema: importChunkSchema, execute: importChunk },
  finishImport: { access: 'organiser', schema: finishImportSchema, execute: finishImport },
  undoImport: { access: 'organiser', schema: importIdsSchema, execute: undoImport },
};
