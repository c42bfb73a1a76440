import { BULK_REQUEST, defineAccountOperation, defineClubOperation } from './defineOperation.js';

export const CREATE_GUEST = defineClubOperation('createGuest');
export const RENAME_GUEST = defineAccountOperation('renameGuest', BULK_REQUEST);
export const LINK_GUEST = defineAccountOperation('linkGuest', BULK_REQUEST);
