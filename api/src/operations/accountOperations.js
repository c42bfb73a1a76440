import { BULK_REQUEST, defineAccountOperation } from './defineOperation.js';

export const SEND_MAGIC_LINK = defineAccountOperation('sendMagicLink');
export const EXCHANGE_MAGIC_LINK = defineAccountOperation('exchangeMagicLink');
export const DELETE_ACCOUNT = defineAccountOperation('deleteAccount', BULK_REQUEST);
