import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServer } from '../../../core/test/fakeServer';
import { REGION } from '../../../core/test/routeBuilders';
import { pressButton } from '../../test/interactions';
import { advanceTime } from '../../test/renderTours';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AboutScreen } from './AboutScreen';

const CONFIG = { contactEmail: 'hello@example.com', termsUrl: null, privacyUrl: null };

async function renderAbout(handlers: Parameters<typeof createFakeServer>[0]) {
  await renderWithProviders(<AboutScreen />, { server: createFakeServer(handlers) });
  await advanceTime(100);
}

test("credits the region's elevation data and city map", async () => {
  const region = {
    ...REGION,
    elevationAttribution: '© Heights',
    cityMap: { attribution: '© City' },
  };
  await renderAbout({ 'GET /region': () => ({ data: region }) });

  expect(screen.getByText('© Heights')).toBeOnTheScreen();
  expect(screen.getByText('© City')).toBeOnTheScreen();
});

test('the contact opens a mail to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderAbout({ 'GET /config': () => ({ data: CONFIG }) });

  await pressButton(/Contact/);

  expect(openUrl).toHaveBeenCalledWith('mailto:hello@example.com');
});
