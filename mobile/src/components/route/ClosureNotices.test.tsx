import { screen } from '@testing-library/react-native';

import { buildClosure } from '../../../../core/test/closureBuilders';
import { buildOfficialTour, buildPageReply } from '../../../../core/test/tourBuilders';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderTours';

const WARNING = /^Closed after .*\. Bridge works$/;

async function openClosedTour() {
  const tour = buildOfficialTour();
  const closure = buildClosure({ coordinates: tour.geometry.coordinates });
  const rendered = await renderApp({
    'GET /closures': () => buildPageReply([closure]),
    'GET /feed': () => buildPageReply([{ id: tour.id, category: 'officialRoute', tour }]),
    'GET /tours/tour-1': () => ({ data: tour }),
    'GET /tours/tour-1/experiences': () => buildPageReply([]),
  });
  await pressButton(/km/);
  await advanceTime();
  return rendered;
}

test('Tour Detail warns of a closure on the tour', async () => {
  await openClosedTour();

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('a ride starts with the warning', async () => {
  const { store } = await openClosedTour();

  await pressButton('Navigate');

  expect(store.getState().ridePlan.plan?.warnings).toEqual([expect.stringMatching(WARNING)]);
});

test("the ride's map shows the closure", async () => {
  await openClosedTour();

  await pressButton('Navigate');

  expect(screen.getByTestId('map').props.content.closureLines).toHaveLength(1);
});

test("the ride's warning can be closed", async () => {
  await openClosedTour();
  await pressButton('Navigate');

  await pressButton('Close');

  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});
