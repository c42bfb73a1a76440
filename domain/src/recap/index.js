export { formatRelativeDay, selectLastResult } from './lastResult.js';
