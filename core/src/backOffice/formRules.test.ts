import type { EditorNode } from '../api/generated';
import { createI18n } from '../i18n/createI18n';
import { toPhotoId } from './photos';
import { createPeriodRules } from './useClosureForm';
import { createTextRule } from './useEditorForm';
import { filterNodes, parseNodeNumber } from './useNodeForm';

const { t } = createI18n('en');

test.each([
  ['09', 9],
  [' 999 ', 999],
  ['1000', null],
  ['0', null],
  ['1e2', null],
  ['', null],
])('the text %j is the node number %j', (text, expected) => {
  expect(parseNodeNumber(text)).toBe(expected);
});

test.each([
  ['1', [1]],
  ['ost', [12]],
  ['', [1, 12]],
])('the search %j finds the nodes %j', (searchText, expected) => {
  const nodes = [
    { number: 1, city: null },
    { number: 12, city: 'Ostheim' },
  ] as EditorNode[];

  expect(filterNodes(nodes, searchText).map(node => node.number)).toEqual(expected);
});

test.each([
  ['2026-05-01T08:01', true],
  ['2026-05-01T08:00', 'The end must be after the start.'],
  ['', 'Enter a date and a time.'],
  ['20261-05-01T08:00', 'Enter a date and a time.'],
])('a closure from 08:00 until %j validates as %j', (endsAt, expected) => {
  const fields = { points: [], note: '', startsAt: '2026-05-01T08:00', endsAt };

  expect(createPeriodRules(t).endsAt(endsAt, fields)).toBe(expected);
});

test.each([
  ['🚲🚲🚲 ', true],
  ['abcd', 'Use at most 3 characters. You have 4.'],
  [' ', 'Fill in this field.'],
])('the required text %j of up to 3 characters validates as %j', (text, expected) => {
  expect(createTextRule(t, 3, { isRequired: true })(text)).toBe(expected);
});

test.each([
  ['unchanged', undefined, undefined],
  ['removed', null, null],
  ['uploaded', { id: 'new.jpg', url: 'url' }, 'new.jpg'],
])('a photo that is %s gives the matching photoId', (_description, photo, expected) => {
  expect(toPhotoId(photo)).toBe(expected);
});
