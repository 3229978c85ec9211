export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;
const RESET_CODE_LENGTH = 6;

export interface AccountFields {
  displayName: string;
  email: string;
  password: string;
  newPassword: string;
  code: string;
}

export type AccountFieldName = keyof AccountFields;

/** A key of `account.fieldErrors`, with the limit that its text names. */
export interface FieldError {
  key: `${AccountFieldName}Invalid` | 'tooLong';
  limit?: number;
}

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return [...text].length;
}

function checkMaxLength(text: string, limit: number): FieldError | null {
  return countCharacters(text) > limit ? { key: 'tooLong', limit } : null;
}

/** A code is often pasted with spaces around or inside it. */
export function normalizeCode(code: string): string {
  return code.replace(/\D/g, '');
}

export const FIELD_RULES: Record<AccountFieldName, (value: string) => FieldError | null> = {
  displayName: name =>
    name.trim()
      ? checkMaxLength(name.trim(), MAX_DISPLAY_NAME_LENGTH)
      : { key: 'displayNameInvalid' },
  email: email =>
    EMAIL_PATTERN.test(email.trim())
      ? checkMaxLength(email.trim(), MAX_EMAIL_LENGTH)
      : { key: 'emailInvalid' },
  password: password =>
    password ? checkMaxLength(password, MAX_PASSWORD_LENGTH) : { key: 'passwordInvalid' },
  newPassword: password =>
    countCharacters(password) >= MIN_PASSWORD_LENGTH
      ? checkMaxLength(password, MAX_PASSWORD_LENGTH)
      : { key: 'newPasswordInvalid', limit: MIN_PASSWORD_LENGTH },
  code: code =>
    normalizeCode(code).length === RESET_CODE_LENGTH
      ? null
      : { key: 'codeInvalid', limit: RESET_CODE_LENGTH },
};
