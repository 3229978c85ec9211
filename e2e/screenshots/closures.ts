import { getButton } from '../support/account';
import { deleteClosures, deleteOfficialRoutes, publishClosedTour } from '../support/backOffice';
import { expect, test } from '../support/fixtures';
import { waitForTracking } from '../support/guidance';
import { waitForMap } from '../support/map';
import { openTab, openTour } from '../support/tours';

const TITLE = 'Kingfisher Trail';
const NOTE = 'The towpath is flooded. Follow the yellow signs.';

test.afterEach(async ({ api }) => {
  await deleteOfficialRoutes(api, TITLE);
  await deleteClosures(api, NOTE);
});

test('a tour across a closure', async ({ api, captureScreenshot, context, page, t }) => {
  const [start] = (await publishClosedTour(api, TITLE, NOTE)).waypoints;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: start!.lat, longitude: start!.lon });
  await page.goto('/');
  await openTab(page, t, 'tours');
  await openTour(page, TITLE);
  await page.getByText(NOTE).scrollIntoViewIfNeeded();
  await waitForMap(page);
  await captureScreenshot('closure-tour-detail');

  await getButton(page, t('guidance.navigate')).click();
  await expect(getButton(page, t('common.close'))).toBeVisible();
  await waitForTracking(page, t);
  await captureScreenshot('closure-navigation');
});
