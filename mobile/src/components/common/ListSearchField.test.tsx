import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../core/test/placeBuilders';
import { buildOfficialTour, buildPageReply } from '../../../../core/test/tourBuilders';
import { pressButton, pressControl, typeText } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderTours';

const SEARCH_LABEL = 'Search by name';

/** React gives a component a new props object each time its parent renders it. */
const getListProps = () => screen.UNSAFE_getAllByType(FlashList).at(-1)?.props;

describe.each([
  ['Tours', 'GET /tours', buildOfficialTour(), 'Reset filters'],
  ['Places', 'GET /places', buildPlace(), 'Show all places'],
])('the search of %s', (tabName, endpoint, item, resetLabel) => {
  async function renderTab() {
    const { server } = await renderApp({
      [endpoint]: ({ params }) => buildPageReply(params.q ? [] : [item]),
    });
    await pressControl('tab', tabName);
    await advanceTime();
    return {
      listQueries: () => server.getRequests(endpoint).flatMap(({ params }) => params.q ?? []),
    };
  }

  async function typeCharacters(text: string) {
    for (let length = 1; length <= text.length; length += 1) {
      await typeText(SEARCH_LABEL, text.slice(0, length));
      await advanceTime(100);
    }
  }

  test('does not render the list per keystroke', async () => {
    await renderTab();
    const propsBeforeTyping = getListProps();

    await typeCharacters('castle');

    expect(screen.getByDisplayValue('castle')).toBeOnTheScreen();
    expect(getListProps() === propsBeforeTyping).toBe(true);
  });

  test('sends one request after a pause', async () => {
    const { listQueries } = await renderTab();

    await typeCharacters('castle');
    await advanceTime(300);

    expect(listQueries()).toEqual(['castle']);
  });

  test('is cleared by a reset of the filters', async () => {
    await renderTab();
    await typeText(SEARCH_LABEL, 'castle');
    await advanceTime(300);
    await advanceTime();

    await pressButton(resetLabel);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});
