export {
  ACCOUNT_DELETION_EFFECTS,
  buildAccountDeletionConfirmation,
  selectSuccessor,
} from './accountDeletion.js';
export {
  MIN_PASSWORD_LENGTH,
  createAccountSchema,
  deleteAccountSchema,
  guestFormSchema,
  linkGuestSchema,
  profileNameSchema,
  reauthenticationSchema,
  renameGuestSchema,
  setPasswordSchema,
  signInSchema,
} from './accountSchemas.js';
export {
  MAGIC_LINK_FAILURE_MESSAGE,
  MAGIC_LINK_LIFETIME_MIN,
  MAGIC_LINK_REQUEST_TEXTS,
  NEW_PASSWORD_TEXTS,
  describeLinkOutcome,
  describeLinkPasswordStep,
  describeSentMagicLink,
  exchangeMagicLinkSchema,
  needsNewPassword,
  returnPathSchema,
  sendMagicLinkSchema,
} from './magicLinks.js';
export { buildMagicLinkUrl, parseMagicLinkToken } from './magicLinkUrls.js';
export { listPersonIds, replaceIdentity } from './replaceIdentity.js';
export { STORED_COLLECTIONS, listStoredFields } from './storedData.js';
