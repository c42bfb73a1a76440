import { afterEach } from 'vitest';
import { runCleanUp } from './cleanUp.js';

afterEach(runCleanUp);
