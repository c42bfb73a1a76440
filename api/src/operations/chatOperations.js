import { defineClubOperation } from './defineOperation.js';

export const REPORT_MESSAGE = defineClubOperation('reportMessage');
export const REMOVE_MESSAGE = defineClubOperation('removeMessage');
export const DISMISS_MESSAGE_REPORTS = defineClubOperation('dismissMessageReports');
