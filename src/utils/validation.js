import { MAX_NAME_LENGTH } from '../config/cast';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const INVALID_EMAIL_MESSAGE =
  "That doesn't look like an e-mail address.";

export const normalizeEmail = text => text.trim().toLowerCase();

/** Full-width digits, which East Asian keyboards type, count as digits. */
export const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');

/** Returns the wording of the problem with an e-mail address, or null. */
export const validateEmail = text => {
  const email = normalizeEmail(text);
  if (email === '') {
    return 'Enter your e-mail address.';
  }
  return EMAIL_PATTERN.test(email) ? null : INVALID_EMAIL_MESSAGE;
};

/** Returns the wording of the problem with a cast member's name, or null. */
export const validateName = text => {
  const characterCount = Array.from(text.trim()).length;
  if (characterCount === 0) {
    return 'Enter a name.';
  }
  return characterCount > MAX_NAME_LENGTH
    ? `A name can have up to ${MAX_NAME_LENGTH} characters.`
    : null;
};
