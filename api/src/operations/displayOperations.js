import { defineClubOperation } from './defineOperation.js';

export const REQUEST_PAIRING_CODE = defineClubOperation('requestPairingCode');
export const PAIR_DISPLAY = defineClubOperation('pairDisplay');
export const UNPAIR_DISPLAY = defineClubOperation('unpairDisplay');
