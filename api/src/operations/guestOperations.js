import { BULK_REQUEST, defineAccountOperation, defineClubOperation } from './defineOperation.js';

export const CREATE_GUEST = defineClubOperation('createGuest');
export const RENAME_GUEST = defineAccountOperation('renameGuest', BULK_REQUEST);
export const LINK_GUEST = defineAccountOperation('linkGuest', BULK_REQUEST);
export const ADD_GUESTS = defineAccountOperation('addGuests', BULK_REQUEST);
export const MERGE_GUESTS = defineAccountOperation('mergeGuests', BULK_REQUEST);
export const DELETE_GUEST = defineAccountOperation('deleteGuest');
