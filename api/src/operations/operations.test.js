import { expect, test } from 'vitest';
import { ACCOUNT_OPERATIONS, CLUB_OPERATIONS } from '../../../functions/src/operations.js';
import * as clientOperations from './index.js';

test.each([
  ['executeClubOperation', CLUB_OPERATIONS],
  ['executeAccountOperation', ACCOUNT_OPERATIONS],
])('the client declares exactly the operations that %s serves', (functionName, operations) => {
  const declaredNames = Object.values(clientOperations)
    .filter((operation) => operation.functionName === functionName)
    .map(({ name }) => name);
  expect(declaredNames.sort()).toEqual(Object.keys(operations).sort());
});
