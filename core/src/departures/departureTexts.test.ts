import { BOARD_CLOCK, buildDeparture } from '../../test/placeBuilders';
import type { Departure } from '../api/generated';
import { createFormatters } from '../format/createFormatters';
import { createI18n } from '../i18n/createI18n';
import type { Language } from '../i18n/languages';
import { describeDeparture } from './departureTexts';

function describeWith(
  overrides: Partial<Departure>,
  clock = BOARD_CLOCK,
  language: Language = 'en',
) {
  const { t } = createI18n(language);
  return describeDeparture(t, createFormatters(language), buildDeparture(overrides), clock);
}

test.each([
  [{ delayMin: null }, 'Timetable'],
  [{ delayMin: 0 }, 'On time'],
  [{ delayMin: 4 }, '+4 min'],
  [{ delayMin: -1 }, '−1 min'],
  [{ delayMin: 4, cancelled: true }, 'Cancelled'],
])('%j shows the planned time with "%s"', (overrides, statusText) => {
  expect(describeWith(overrides)).toMatchObject({ timeText: '14:26', statusText });
});

test.each([
  ['before midnight', '2027-01-11T22:50:00Z', '2027-01-11T22:59:00Z', '23:59'],
  ['after midnight', '2027-01-11T22:50:00Z', '2027-01-11T23:05:00Z', 'Tue 00:05'],
  ['across midnight in UTC only', '2027-01-11T23:50:00Z', '2027-01-12T00:05:00Z', '01:05'],
  ['after summer time starts', '2027-03-28T00:55:00Z', '2027-03-28T01:05:00Z', '03:05'],
  ['after summer time ends', '2027-10-31T00:55:00Z', '2027-10-31T01:05:00Z', '02:05'],
])('a departure %s shows the local time', (_name, updatedAt, plannedAt, expected) => {
  expect(describeWith({ plannedAt }, { ...BOARD_CLOCK, updatedAt }).timeText).toBe(expected);
});

test('uses the time zone of the region', () => {
  expect(describeWith({}, { ...BOARD_CLOCK, timezone: 'America/New_York' }).timeText).toBe('08:26');
});

test.each([
  ['train', 'Gleis 1'],
  ['bus', 'Steig 1'],
] as const)('the platform of a %s is "%s" in German', (vehicleType, expected) => {
  expect(describeWith({ vehicleType }, BOARD_CLOCK, 'de').platformText).toBe(expected);
});

test('the accessible name omits an unknown platform', () => {
  expect(describeWith({ platform: null }).accessibilityLabel).toBe(
    'RE 6 to Northtown, 14:26, On time',
  );
});
