export { useChat } from './useChat.js';
export { useComposer, useOutbox } from './useOutbox.js';
export { useUnreadLabel } from './useUnread.js';
