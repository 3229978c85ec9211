import type { TFunction } from 'i18next';

import { openingHours } from '../i18n/translations/en/openingHours';

type Keyword = keyof typeof openingHours.keywords;

/** A quoted comment, or a word. */
const TOKEN_PATTERN = /"[^"]*"|[A-Za-z]+/g;
/** "Dec 25" or "Dec 24-26", but not "Dec 10:00". */
const DATE_PATTERN =
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (\d\d?)(?:-(\d\d?))?(?!\d|:\d)/g;
/** "Su[1]" is the first Sunday of a month, and "Su[-1]" the last. */
const NTH_WEEKDAY_PATTERN = /\b(\w\w)\[(-1|[1-5])\]/g;

function isKeyword(word: string): word is Keyword {
  return Object.hasOwn(openingHours.keywords, word);
}

function isOsmRule(rule: string): boolean {
  return (rule.match(TOKEN_PATTERN) ?? []).every(token => isKeyword(token) || token[0] === '"');
}

/** `selectors` is a part of a rule without a comment. */
function translateSelectors(t: TFunction, selectors: string): string {
  const formatDay = (day: string) => t('openingHours.dayOfMonth', { day: Number(day) });
  return selectors
    .replace(DATE_PATTERN, (_, month, firstDay, lastDay) => {
      const days = [firstDay, lastDay].filter(Boolean).map(formatDay);
      return `${days.join('-')} ${month}`;
    })
    .replace(NTH_WEEKDAY_PATTERN, (_, weekday, index: keyof typeof openingHours.nthWeekday) =>
      t(`openingHours.nthWeekday.${index}`, { weekday }),
    )
    .replace(TOKEN_PATTERN, word => (isKeyword(word) ? t(`openingHours.keywords.${word}`) : word))
    .replace(/\s*-\s*/g, '–')
    .replace(/,\s*/g, ', ')
    .replace('00:00–24:00', t('openingHours.allDay'))
    .replace('24/7', t('openingHours.always'));
}

function translateRule(t: TFunction, rule: string): string {
  const parts = rule.split('"');
  const isComment = (index: number) => index % 2 === 1;
  const text = parts
    .map((part, index) => (isComment(index) ? part : translateSelectors(t, part)))
    .join('');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Puts each rule of OpenStreetMap's `opening_hours` on a line, in the user's language.
 * Free text, such as an editor's note, keeps its words.
 */
export function formatOpeningNotes(t: TFunction, openingNotes: string): string {
  return openingNotes
    .split(/;|\|\|/)
    .map(rule => rule.trim())
    .filter(Boolean)
    .map(rule => (isOsmRule(rule) ? translateRule(t, rule) : rule))
    .join('\n');
}
