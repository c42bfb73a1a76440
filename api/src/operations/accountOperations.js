import { BULK_REQUEST, defineAccountOperation } from './defineOperation.js';

// It answers only once the mail server has accepted the mail.
export const SEND_MAGIC_LINK = defineAccountOperation('sendMagicLink', { timeoutMs: 30_000 });
export const EXCHANGE_MAGIC_LINK = defineAccountOperation('exchangeMagicLink');
export const END_OTHER_SESSIONS = defineAccountOperation('endOtherSessions');
export const UPDATE_DISPLAY_NAME = defineAccountOperation('updateDisplayName');
export const DELETE_ACCOUNT = defineAccountOperation('deleteAccount', BULK_REQUEST);
