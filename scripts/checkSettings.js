// Run by both native release builds. The arguments name further settings that the build needs.
import { requireSettings } from './settings.js';

requireSettings(process.argv.slice(2));
