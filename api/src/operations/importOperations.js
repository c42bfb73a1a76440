import { BULK_REQUEST, defineClubOperation } from './defineOperation.js';

export const IMPORT_CHUNK = defineClubOperation('importChunk', BULK_REQUEST);
export const FINISH_IMPORT = defineClubOperation('finishImport', BULK_REQUEST);
export const UNDO_IMPORT = defineClubOperation('undoImport', BULK_REQUEST);
