export const celebrationsReducer = (state = {}) => state;
