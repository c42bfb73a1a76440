export const IN_PROGRESS_STATES = ['running', 'paused'];
