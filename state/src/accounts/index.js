export { useAccountStage } from './useAccountStage.js';
export { useMagicLinkExchange } from './useMagicLinkExchange.js';
export { useMagicLinkRequest } from './useMagicLinkRequest.js';
export { useReauthenticatedRequest } from './useReauthenticatedRequest.js';
export { useSignOut } from './useSignOut.js';
