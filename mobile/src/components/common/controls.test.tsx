import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { Button } from './Button';
import { OptionSheet } from './OptionSheet';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Switch } from './Switch';
import { TextField } from './TextField';

const OPTIONS = [
  { value: 'street', label: 'Street' },
  { value: 'aerial', label: 'Aerial' },
];

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a switch toggles when its label is pressed', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<Switch label="Round trip" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Round trip'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a segmented control exposes its value to screen readers', async () => {
  await renderWithProviders(
    <SegmentedControl label="Map" options={OPTIONS} value="aerial" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Aerial');
});

test('an option sheet closes with the pressed value', async () => {
  const [onClose, onSelect] = [jest.fn(), jest.fn()];
  await renderWithProviders(
    <OptionSheet isVisible title="Map" options={OPTIONS} onClose={onClose} onSelect={onSelect} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Aerial' }));

  expect(onSelect).toHaveBeenCalledWith('aerial');
  expect(onClose).toHaveBeenCalled();
});

test('a search field clears its text', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <SearchField placeholder="Search" value="canal" onChangeText={onChangeText} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a text field shows its error in place of its hint', async () => {
  await renderWithProviders(<TextField label="Name" hint="Up to 80" error="Enter a name" />);

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.queryByText('Up to 80')).toBeNull();
});

test('a password field reveals its text on request', async () => {
  await renderWithProviders(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});
