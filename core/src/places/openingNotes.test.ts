import { createI18n } from '../i18n/createI18n';
import { formatOpeningNotes } from './openingNotes';

const { t: english } = createI18n('en');
const { t: german } = createI18n('de');

test.each([
  ['Mo-Fr 09:00-12:00,13:00-17:00', 'Mon–Fri 09:00–12:00, 13:00–17:00'],
  ['Apr-Oct: Tu-Su 10:00-18:00', 'April–October: Tue–Sun 10:00–18:00'],
  ['Sa 10:00 - 16:00;PH off;', 'Sat 10:00–16:00\nPublic holidays closed'],
  ['Su[-1] 00:00-24:00', 'Last Sun of the month all day'],
  ['24/7', 'Open around the clock'],
])('reads %j in English', (openingNotes, expected) => {
  expect(formatOpeningNotes(english, openingNotes)).toBe(expected);
});

test.each([
  ['Tu-Su,PH 10:00-sunset', 'Di–So, feiertags 10:00–Sonnenuntergang'],
  ['Dec 24-26 off', '24.–26. Dezember geschlossen'],
  ['Mar 01-Oct 31: We 10:00-17:00', '1. März–31. Oktober: Mi 10:00–17:00'],
  ['May 10:00-17:00', 'Mai 10:00–17:00'],
  ['Su "We open on request"', 'So We open on request'],
])('reads %j in German', (openingNotes, expected) => {
  expect(formatOpeningNotes(german, openingNotes)).toBe(expected);
});

test('keeps free text that contains keywords', () => {
  const note = 'We are closed off-season, until May 1';

  expect(formatOpeningNotes(german, note)).toBe(note);
});
