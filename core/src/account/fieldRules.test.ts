import openApi from '../../../server/openapi.json';
import {
  type AccountFieldName,
  FIELD_RULES,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './fieldRules';

test.each<[AccountFieldName, string, string | undefined]>([
  ['email', ' Alex@example.com ', undefined],
  ['email', 'alex@example', 'emailInvalid'],
  ['email', 'alex @example.com', 'emailInvalid'],
  ['displayName', '   ', 'displayNameInvalid'],
  ['displayName', '🚲'.repeat(50), undefined],
  ['displayName', 'x'.repeat(51), 'tooLong'],
  ['password', '', 'passwordInvalid'],
  ['newPassword', '🚲'.repeat(7), 'newPasswordInvalid'],
  ['newPassword', 'x'.repeat(8), undefined],
  ['code', ' 123 456\n', undefined],
  ['code', '12345', 'codeInvalid'],
])('%s %j gives the error %s', (name, value, expectedKey) => {
  expect(FIELD_RULES[name](value)?.key).toBe(expectedKey);
});

test("the limits equal the server's", () => {
  expect(openApi.components.schemas.RegisterRequest.properties).toMatchObject({
    displayName: { maxLength: MAX_DISPLAY_NAME_LENGTH },
    email: { maxLength: MAX_EMAIL_LENGTH },
    password: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
  });
});
