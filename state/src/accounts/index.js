export { useAccountDeletion } from './useAccountDeletion.js';
export { useAccountStage } from './useAccountStage.js';
export { useMagicLinkRequest } from './useMagicLinkRequest.js';
export { useSignOut } from './useSignOut.js';
