import path from 'node:path';
import { expect, test } from 'vitest';
import { assertNoDevModules } from './assertNoDevModules.js';
import { ROOT_DIRECTORY } from './settings.js';

const checkModule = (modulePath) => () =>
  assertNoDevModules('test', [path.join(ROOT_DIRECTORY, modulePath)]);

test.each(['dev/settings.js', 'mobile/dev/index.js', 'domain/testing/builders.js'])(
  'refuses %s',
  (modulePath) => {
    expect(checkModule(modulePath)).toThrow(modulePath);
  },
);

test.each(['mobile/src/services/alerts.js', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  (modulePath) => {
    expect(checkModule(modulePath)).not.toThrow();
  },
);
