import { randomInt } from 'node:crypto';
import { generateJoinCode } from '@feltnight/domain/clubs';

const RANDOM_RANGE = 2 ** 32;

function generateSecureRandomNumber() {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}

/** Returns a random join or TV code for which `findOwner(code)` resolves with null. */
export async function findUnusedCode(findOwner, generateRandomNumber = generateSecureRandomNumber) {
  let code;
  do {
    code = generateJoinCode(generateRandomNumber);
  } while (await findOwner(code));
  return code;
}
