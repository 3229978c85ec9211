import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildOfficialTour, buildPageReply } from '../../../core/test/tourBuilders';
import { pressButton, pressControl, typeText } from '../../test/interactions';
import { advanceTime, type Handlers, renderApp } from '../../test/renderTours';

const buildTours = (...ids: string[]) => ids.map(id => buildOfficialTour({ id, title: id }));

async function renderTours(handlers: Handlers) {
  const { server } = await renderApp(handlers);
  await pressControl('tab', 'Tours');
  return { getLastParams: () => server.getRequests('GET /tours').at(-1)?.params };
}

test('sends the segment, the search text, the length and the city to the server', async () => {
  const { getLastParams } = await renderTours({
    'GET /tours': () => buildPageReply([]),
    'GET /tours/cities': () => buildPageReply(['Bunnik']),
  });

  await pressControl('radio', 'Tips');
  await pressControl('checkbox', '25–50 km');
  await pressButton('City');
  await pressControl('radio', 'Bunnik');
  await typeText('Search by name', ' forts ');
  await advanceTime(300);

  expect(getLastParams()).toMatchObject({
    kind: 'tip',
    length: 'medium',
    city: 'Bunnik',
    q: 'forts',
  });
});

test('a filter without a match can be reset', async () => {
  await renderTours({
    'GET /tours': ({ params }) => buildPageReply(params.length ? [] : buildTours('Forts')),
  });
  await pressControl('checkbox', '> 50 km');
  expect(screen.getByText('No matching tours')).toBeOnTheScreen();

  await pressButton('Reset filters');

  expect(screen.getByText('Forts')).toBeOnTheScreen();
});

test('the next page is appended without a tour that both pages hold', async () => {
  await renderTours({
    'GET /tours': ({ params }) =>
      params.cursor
        ? buildPageReply(buildTours('Tour B', 'Tour C'))
        : buildPageReply(buildTours('Tour A', 'Tour B'), 'next'),
  });

  await act(async () => screen.UNSAFE_getAllByType(FlashList).at(-1)?.props.onEndReached?.());
  await advanceTime();

  expect(screen.getAllByText(/^Tour [ABC]$/).map(text => text.props.children)).toEqual([
    'Tour A',
    'Tour B',
    'Tour C',
  ]);
});

test('a list of 10,000 tours renders only those near the viewport', async () => {
  const ids = Array.from({ length: 10_000 }, (_, index) => `Tour ${index}`);

  await renderTours({ 'GET /tours': () => buildPageReply(buildTours(...ids)) });

  expect(screen.getAllByText(/^Tour \d+$/).length).toBeLessThan(50);
});

test('a press on the selected tab scrolls the list to its top', async () => {
  await renderTours({ 'GET /tours': () => buildPageReply(buildTours('Forts')) });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressControl('tab', 'Tours');
  await advanceTime();

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
