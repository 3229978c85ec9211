import { createRouteContent } from '@spokeway/core/downloads/downloadContent';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createGpxText,
  createPickedFile,
  createRouteDownload,
} from '../../../core/test/downloadBuilders';
import { createFakeServer } from '../../../core/test/fakeServer';
import { createPosition, REGION } from '../../../core/test/routeBuilders';
import { createFakePlatform } from '../../test/fakePlatform';
import { pressButton, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';
import { trackRenders } from '../../test/trackRenders';
import { DownloadGpxButton } from '../components/downloads/DownloadGpxButton';
import { MyDownloadsScreen } from './MyDownloadsScreen';

const TRACK = createGpxText([createPosition(0), createPosition(2000)]);

let platform;

beforeEach(() => {
  jest.setSystemTime(new Date('2026-05-03T12:00:00Z'));
  platform = createFakePlatform();
});

function addDownload(title) {
  const content = createRouteContent(createRouteDownload());
  return platform.downloads.library.addDownload(title, Buffer.from(TRACK), content);
}

async function renderScreen(element = <MyDownloadsScreen />) {
  const server = createFakeServer({ 'GET /region': () => ({ data: REGION }) });
  await renderWithProviders(element, { platform, server });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function selectAction(name, action) {
  await pressButton(`More actions for ${name}`);
  await pressButton(action);
}

async function importText(text) {
  platform.fileExchange.pickGpxFile.mockResolvedValue(createPickedFile(text));
  await pressButton('Import a GPX file');
}

const getSizeLine = () => screen.getByText(/^1 kB/, { includeHiddenElements: true });

test('a download shows its name, size and date', async () => {
  await addDownload('Loop');
  await renderScreen();

  expect(screen.getByText('Loop')).toBeOnTheScreen();
  expect(screen.getByText('1 kB · 3 May 2026')).toBeOnTheScreen();
});

test('a taken name is previewed with a copy number', async () => {
  await addDownload('River');
  await addDownload('Loop');
  await renderScreen();

  await selectAction('Loop', 'Rename');
  await typeText('Name', 'River');

  expect(screen.getByText('Will be saved as “River (2).gpx”')).toBeOnTheScreen();
});

test('typing a name does not render the list', async () => {
  await addDownload('Loop');
  await renderScreen();
  await selectAction('Loop', 'Rename');
  const hasRendered = trackRenders(getSizeLine);

  await typeText('Name', 'River');

  expect(hasRendered()).toBe(false);
});

describe('while a large file is read', () => {
  const getProgress = () => screen.getByRole('progressbar', { name: 'Importing “Ride”' });

  beforeEach(async () => {
    await addDownload('Loop');
    await renderScreen();
    const text = createGpxText(Array(10_000).fill(createPosition(0)));
    platform.fileExchange.pickGpxFile.mockResolvedValue(createPickedFile(text));
    // No timer runs, so the import pauses after its first part.
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Import a GPX file' })),
    );
  });

  test('the progress grows', async () => {
    const previousPercent = getProgress().props['aria-valuenow'];

    await act(async () => jest.runOnlyPendingTimers());

    expect(getProgress().props['aria-valuenow']).toBeGreaterThan(previousPercent);
  });

  test('the list does not render', async () => {
    const hasRendered = trackRenders(getSizeLine);

    await act(async () => jest.runOnlyPendingTimers());

    expect(hasRendered()).toBe(false);
  });
});

test('a blank name is refused', async () => {
  await addDownload('Loop');
  await renderScreen();

  await selectAction('Loop', 'Rename');
  await typeText('Name', '  ');
  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a confirmed deletion removes the download', async () => {
  await addDownload('Loop');
  await renderScreen();

  await selectAction('Loop', 'Delete');
  await pressButton('Delete');

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
});

test('a refused file is reported with its cause', async () => {
  await renderScreen();

  await importText('<gpx><wpt lat="1" lon="2"/></gpx>');

  expect(screen.getByText(/contains only waypoints/)).toBeOnTheScreen();
});

test('a track outside the region says that it has no turns', async () => {
  await renderScreen();

  await importText(createGpxText([createPosition(90_000), createPosition(91_000)]));

  expect(screen.getByText('1.0 km · Line only')).toBeOnTheScreen();
  expect(screen.getByText(/planning area, so it has no turns/)).toBeOnTheScreen();
});

test('a track without length is not navigated', async () => {
  await renderScreen();
  await importText(createGpxText([createPosition(0), createPosition(0)]));

  await pressButton('Navigate');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('This track is too short to navigate.')).toBeOnTheScreen();
});

test('Download GPX on a full disk says so', async () => {
  platform.downloads.files.capacityBytes = 0;
  await renderScreen(<DownloadGpxButton routeDownload={createRouteDownload()} />);

  await pressButton('Download GPX');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
