export {
  PAIRED_DISPLAY_PATH,
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_LIFETIME_MS,
  buildDisplayId,
  buildPairingUrl,
  isDisplayId,
  isPaired,
  pairingFormSchema,
} from './pairing.js';
