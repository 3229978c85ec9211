import { createI18n } from '../i18n/createI18n';
import { getErrorText } from './getErrorText';

const { t } = createI18n('en');

test('translates the code of an API error', () => {
  const error = { status: 422, code: 'outside_planning_area', message: 'waypoints[2] is outside' };

  expect(getErrorText(t, error)).toBe('Outside the planning area');
});

test.each([
  ['an untranslated code', { code: 'new_code', message: 'technical' }],
  ['a code that names a property of Object', { code: 'constructor' }],
  ['an exception', new TypeError('technical')],
  ['null', null],
])('gives the general text for %s', (_description, error) => {
  expect(getErrorText(t, error)).toBe('That did not work. Please try again in a moment.');
});
