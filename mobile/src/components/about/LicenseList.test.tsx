import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';
import LicenseList from './LicenseList';

test.each([
  ['Comfortaa', /^Copyright 2011 The Comfortaa Project Authors.*PERMISSION & CONDITIONS/s],
  ['Material Design Icons', /^Copyright Pictogrammers.*4\. Redistribution/s],
  ['@gorhom/bottom-sheet', /Copyright \(c\) 2020 Mo Gorhom.*Permission is hereby granted/s],
])('%s shows its copyright and licence text without a connection', async (name, expectedText) => {
  await renderWithProviders(<LicenseList />);

  await pressButton(new RegExp(name));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
