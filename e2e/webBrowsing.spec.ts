import { createAccount, getButton, getField } from './support/account';
import { WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { findPlace } from './support/places';
import { createTour, getHeading, listOwnTours, listTours } from './support/tours';
import { getWaypoints, listSeriousAxeFindings, openSignedIn } from './support/web';
import { getCardLinks, openPage, pressDialogButton, selectMenuItem } from './support/webBrowsing';

const MARKUP = '<img src=x onerror=alert(1)> & <b>tour</b>';

test.use(WEB_OPTIONS);

test('a visitor filters the tours, downloads one and returns to the filter', async ({
  api,
  page,
  t,
}) => {
  // Other specs add and delete official routes, but no tips.
  const [tip] = await listTours(api, 'tip');
  await page.goto('/discover');
  await expect(getCardLinks(page).first()).toBeVisible();
  expect(await listSeriousAxeFindings(page)).toEqual([]);

  await page.getByRole('link', { name: t('common.tabs.tours'), exact: true }).click();
  await page.getByRole('radio', { name: t('tours.list.kind.tip') }).check();
  await page.getByRole('searchbox').pressSequentially(tip.title);
  await expect(getCardLinks(page)).toHaveText([tip.title]);
  await page.reload();
  await expect(getCardLinks(page)).toHaveText([tip.title]);
  expect(await listSeriousAxeFindings(page)).toEqual([]);

  await getCardLinks(page).press('Enter');
  await expect(page).toHaveTitle(`${tip.title} · Spokeway`);
  await expect(getButton(page, t('tours.experiences.add'))).toBeVisible();
  expect(await listSeriousAxeFindings(page)).toEqual([]);
  const download = page.waitForEvent('download');
  await getButton(page, t('web.downloadGpx')).click();
  expect((await download).suggestedFilename()).toMatch(/\.gpx$/);

  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue(tip.title);
});

test('an owner renames, publishes, rates and deletes a tour', async ({ api, page, t }) => {
  const account = await createAccount(api);
  const tour = await createTour(api, account, 'Evening ride');
  const tourMenu = t('tours.detail.more');
  await openSignedIn(page, t, account.email, '/my-tours');
  await getCardLinks(page).click();

  await selectMenuItem(page, tourMenu, t('tours.detail.editDetails'));
  await getField(page, t('tours.form.title')).fill(MARKUP);
  await page.keyboard.press('Enter');
  await expect(getHeading(page, MARKUP)).toBeVisible();

  await selectMenuItem(page, tourMenu, t('tours.publication.publish'));
  await expect(page.getByText(t('tours.publication.terms'))).toBeVisible();
  expect(await listSeriousAxeFindings(page)).toEqual([]);
  await pressDialogButton(page, t('tours.publication.acceptAndPublish'));
  await expect(page.getByText(t('tours.publication.published'))).toBeVisible();
  await expect(await api.get(`/tours/${tour.id}`)).toBeOK();

  await getButton(page, t('tours.experiences.add')).click();
  await page.keyboard.press('ArrowRight');
  await getField(page, t('tours.form.text')).fill(MARKUP);
  await pressDialogButton(page, t('tours.experiences.post'));
  const experience = page.getByRole('listitem').filter({ hasText: MARKUP });
  await expect(experience.getByLabel(t('tours.ratingLabel', { rating: 2 }))).toBeVisible();

  await selectMenuItem(page, tourMenu, t('tours.detail.delete'));
  await pressDialogButton(page, t('common.delete'));
  await expect(getHeading(page, t('tours.mine.empty.own'))).toBeVisible();
  expect(await listOwnTours(api, account)).toEqual([]);
});

test('a visitor finds a station, sees its departures and plans a ride to it', async ({
  api,
  page,
  t,
}) => {
  const station = await findPlace(api, { subcategory: 'trainStation' });
  await page.goto('/places');
  await getButton(page, t('places.category.transitStop')).click();
  await page.getByLabel(t('webBrowsing.subcategory')).selectOption('trainStation');
  await expect(getCardLinks(page).first()).toHaveAttribute('href', `/places/${station.id}`);
  expect(await listSeriousAxeFindings(page)).toEqual([]);

  await getCardLinks(page).first().click();
  const departures = page.getByRole('list', { name: t('departures.title') });
  await expect(departures.getByRole('listitem')).toHaveCount(10);
  expect(await listSeriousAxeFindings(page)).toEqual([]);

  await getButton(page, t('planner.useAs.destination')).click();
  await expect(getWaypoints(page, t).last()).toContainText(station.name);
});

test("a page does not open at the previous page's scroll position", async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 400 });
  await openPage(page, '/about');
  await page.evaluate(() => scrollTo(0, 200));

  await openPage(page, '/about/licenses');

  expect(await page.evaluate(() => scrollY)).toBe(0);
});

test('a tour stays readable in a browser without WebGL', async ({ api, page, t }) => {
  const [tour] = await listTours(api, 'official');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));

  await page.goto(`/tours/${tour.id}`);

  await expect(getHeading(page, t('web.map.unavailable'))).toBeVisible();
  await expect(getHeading(page, tour.title)).toBeVisible();
});

test('About leads to the full text of a licence', async ({ page, t }) => {
  await page.goto('/discover');
  await page.getByRole('link', { name: t('about.title') }).click();
  await page.getByRole('link', { name: t('about.libraries') }).click();

  await page.getByText('maplibre-gl', { exact: true }).click();

  await expect(page.locator('details[open]')).toContainText('Redistribution and use');
});

test('choosing another language translates the open page', async ({ page, t }) => {
  await page.goto('/discover');
  await getButton(page, t('account.settings')).click();

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(getHeading(page, 'Entdecken')).toBeVisible();
});

test('a language that fails to load leaves the current one', async ({ page, t }) => {
  await openPage(page, '/discover');
  await getButton(page, t('account.settings')).click();
  await page.route('**/*.js', route => route.abort());

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByText(t('web.languageNotLoaded'))).toBeVisible();
});

test('a first language that fails to load offers a reload', async ({ page }) => {
  await page.route('**/webTables-*.js', route => route.abort(), { times: 1 });
  await page.goto('/discover');
  await expect(getHeading(page, 'Spokeway did not load')).toBeVisible();

  await getButton(page, 'Reload').click();

  await expect(getHeading(page, 'Discover')).toBeVisible();
});
