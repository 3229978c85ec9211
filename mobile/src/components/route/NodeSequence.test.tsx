import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { NodeSequence } from './NodeSequence';

const NODES = [41, 44, 43, 42, 40].map((number, index) => ({ number, distM: index ** 2 * 1000 }));

test('shows the distance of each leg', async () => {
  await renderWithProviders(<NodeSequence nodes={NODES} layout="wrap" />);

  const legs = screen.getAllByText(/km$/).map(leg => parseFloat(leg.props.children));

  expect(legs).toEqual([1, 3, 5, 7]);
});

test('counts the nodes that do not fit on a card', async () => {
  await renderWithProviders(<NodeSequence nodes={NODES} layout="truncated" />);

  fireEvent(screen.getByLabelText('Nodes: 41, 44, 43, 42, 40'), 'layout', {
    nativeEvent: { layout: { width: 110 } },
  });

  expect(screen.getByText('+3')).toBeOnTheScreen();
});
