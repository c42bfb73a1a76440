export { useUnreadLabel } from '@feltnight/state';
