import { object, string } from 'yup';
import {
  createDisplayNameSchema,
  createTextTransform,
  displayNameSchema,
  idSchema,
} from '../common/index.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = string()
  .transform(createTextTransform((text) => text.trim().toLowerCase()))
  .required('Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .email(INVALID_EMAIL_MESSAGE)
  .matches(/@.+\./, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

const ownNameSchema = createDisplayNameSchema({ requiredMessage: 'Enter your name.' });

const currentPasswordSchema = string().required('Enter your password.');

const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
export const newPasswordSchema = string()
  .required(SHORT_PASSWORD_MESSAGE)
  .min(MIN_PASSWORD_LENGTH, SHORT_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

export const createAccountSchema = object({
  displayName: ownNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const profileNameSchema = object({ displayName: ownNameSchema });
export const setPasswordSchema = object({ password: newPasswordSchema });
export const reauthenticationSchema = object({ password: currentPasswordSchema });
export const deleteAccountSchema = object({});

export const linkGuestSchema = object({ clubId: idSchema, guestId: idSchema, memberId: idSchema });

export const guestFormSchema = object({ displayName: displayNameSchema });
export const renameGuestSchema = guestFormSchema.shape({ clubId: idSchema, guestId: idSchema });
