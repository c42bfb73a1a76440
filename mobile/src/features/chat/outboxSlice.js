export const outboxReducer = (state = {}) => state;
