import { resolveLanguage } from './resolveLanguage';

test('prefers the setting over the device language', () => {
  expect(resolveLanguage('en', ['de-DE'])).toBe('en');
});

test('takes the first supported device language', () => {
  expect(resolveLanguage('system', ['nl-NL', 'de-AT', 'en-GB'])).toBe('de');
});

test('falls back to English', () => {
  expect(resolveLanguage('system', ['fr-FR'])).toBe('en');
});
