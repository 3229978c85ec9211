import type { Tour } from '@spokeway/core/api/generated';
import { sleep } from '@spokeway/core/time/sleep';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorReply, buildUser } from '../../../core/test/accountBuilders';
import {
  buildExperience,
  buildOfficialTour,
  buildPageReply,
  buildTour,
} from '../../../core/test/tourBuilders';
import { pressButton, pressControl, typeText } from '../../test/interactions';
import { advanceTime, type Handlers, renderApp } from '../../test/renderTours';

const ACCEPTED_TERMS = { termsAcceptedAt: '2026-05-01T10:00:00Z' };
const COMMUNITY_TOUR = buildOfficialTour({ kind: 'community', ownerId: 'kim', ownerName: 'Kim' });
const replyWithTour = () => ({ data: buildTour() });

async function renderDetail(tour: Tour, handlers: Handlers = {}, user = {}) {
  const { server } = await renderApp(
    {
      'GET /feed': () => buildPageReply([{ id: tour.id, category: 'officialRoute', tour }]),
      'GET /tours/tour-1': () => ({ data: tour }),
      'GET /tours/tour-1/experiences': () => buildPageReply([]),
      ...handlers,
    },
    user,
  );
  await pressButton(/km/);
  return { getBodies: (endpoint: string) => server.getRequests(endpoint).map(({ body }) => body) };
}

async function selectAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

test('a tour that is gone says so', async () => {
  await renderDetail(buildTour(), {
    'GET /tours/tour-1': () => buildErrorReply(404, 'tour_not_found'),
  });

  expect(screen.getByText('Tour not available')).toBeOnTheScreen();
});

test('an official route cannot be deleted', async () => {
  await renderDetail(buildOfficialTour());

  await pressButton('More actions');

  expect(screen.getByText('Saving creates your own private copy')).toBeOnTheScreen();
  expect(screen.queryByText('Delete tour')).toBeNull();
});

test('an own tour is deleted only after confirmation', async () => {
  const { getBodies } = await renderDetail(buildTour(), {
    'DELETE /tours/tour-1': () => ({ status: 204, data: '' }),
  });
  await selectAction('Delete tour');
  expect(getBodies('DELETE /tours/tour-1')).toHaveLength(0);

  await pressButton('Delete');

  expect(screen.getByText('Tour deleted')).toBeOnTheScreen();
});

describe('editing the name', () => {
  async function saveName(title: string, handlers: Handlers) {
    const rendered = await renderDetail(buildTour(), handlers);
    await selectAction('Edit name and description');
    await typeText('Name', title);
    await pressButton('Save changes');
    return rendered;
  }

  test.each([
    ['  ', 'Enter a name for the tour.'],
    ['x'.repeat(81), 'Use at most 80 characters. You have 81.'],
    ['🚲'.repeat(80), 'Tour saved'],
  ])('to %j shows %j', async (title, message) => {
    await saveName(title, { 'PUT /tours/tour-1': replyWithTour });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('asks before it discards a name that failed to save', async () => {
    await saveName('Evening ride', {});

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue('Evening ride')).toBeOnTheScreen();
  });

  test('keeps both versions after a conflict', async () => {
    const { getBodies } = await saveName('Evening ride', {
      'PUT /tours/tour-1': () => buildErrorReply(409, 'version_conflict'),
    });
    expect(screen.getByText('The other version')).toBeOnTheScreen();

    await pressButton('Save as a new tour');

    expect(getBodies('POST /tours')).toMatchObject([{ title: 'Evening ride' }]);
  });
});

test('publishing previews the trimmed tour and accepts the terms', async () => {
  const { getBodies } = await renderDetail(buildTour(), {
    'GET /tours/tour-1/publication/preview': () => ({
      data: buildTour({ isTrimmed: true, distanceM: 4400 }),
    }),
    'POST /me/terms': () => ({ data: buildUser(ACCEPTED_TERMS) }),
    'PUT /tours/tour-1/publication': replyWithTour,
  });
  await selectAction('Publish');
  expect(screen.getByText(/others see 4.4\skm of 5.0\skm/)).toBeOnTheScreen();

  await pressButton('Accept and publish');

  expect(getBodies('POST /me/terms')).toHaveLength(1);
  expect(screen.getByText('Your tour is now public')).toBeOnTheScreen();
});

test('a publication that ends after the user went back leaves Tour Detail open', async () => {
  await renderDetail(
    buildTour(),
    {
      'GET /tours/tour-1/publication/preview': replyWithTour,
      'PUT /tours/tour-1/publication': () => sleep(1000).then(replyWithTour),
    },
    ACCEPTED_TERMS,
  );
  await selectAction('Publish');
  await pressButton('Publish');
  await pressButton('Back');

  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});

describe('an experience', () => {
  test('needs a rating', async () => {
    await renderDetail(COMMUNITY_TOUR, {}, ACCEPTED_TERMS);
    await pressButton('Add experience');

    await pressButton('Post');

    expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  test('that exists is edited, also with a screen reader', async () => {
    const ownExperience = buildExperience({ isOwn: true, rating: 4, text: 'Lovely' });
    const replyWithOwn = () => ({ data: { items: [], nextCursor: null, ownExperience } });
    const handlers = { 'GET /tours/tour-1/experiences': replyWithOwn };
    const { getBodies } = await renderDetail(COMMUNITY_TOUR, handlers, ACCEPTED_TERMS);
    await pressButton('Edit your experience');

    await act(async () =>
      fireEvent(screen.getByLabelText('Your rating'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );
    await pressButton('Save');

    expect(getBodies('PUT /tours/tour-1/experience')).toEqual([{ rating: 5, text: 'Lovely' }]);
  });

  test('of another rider is reported with its reason', async () => {
    const { getBodies } = await renderDetail(COMMUNITY_TOUR, {
      'GET /tours/tour-1/experiences': () => buildPageReply([buildExperience()]),
    });
    await pressButton('Actions for the experience by Kim');
    await pressButton('Report experience');

    await pressControl('radio', 'Spam or advertising');
    await pressButton('Send report');

    expect(getBodies('POST /experiences/experience-1/report')).toMatchObject([{ reason: 'spam' }]);
  });
});

test('a blocked author can be unblocked from Profile', async () => {
  const { getBodies } = await renderDetail(COMMUNITY_TOUR, {
    'PUT /me/blocks/kim': () => ({ status: 204, data: '' }),
    'GET /me/blocks': () => buildPageReply([{ id: 'kim', displayName: 'Kim' }]),
  });
  await selectAction('Block Kim');
  await pressControl('tab', 'Profile');
  await pressButton('Blocked riders');

  await pressButton('Unblock');

  expect(getBodies('DELETE /me/blocks/kim')).toHaveLength(1);
});
