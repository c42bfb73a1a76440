import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.js';

export default defineConfig(testConfig, { testDir: 'screenshots', timeout: 400_000 });
