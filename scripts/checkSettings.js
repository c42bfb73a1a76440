// Run by both native release builds. The arguments name further settings that the build needs.
import { CLIENT_SETTING_NAMES, requireSettings } from './settings.js';

requireSettings([...CLIENT_SETTING_NAMES, ...process.argv.slice(2)]);
