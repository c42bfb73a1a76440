export { outboxReducer } from '@feltnight/state';
