import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { createPlannerServer } from '../../../../core/test/plannerStore';
import { advanceTime, CASTLE, pressControl } from '../../../test/renderPlanner';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TabNavigator } from '../../navigation/TabNavigator';
import { Button } from '../common/Button';
import { useOpenInPlanner } from './useOpenInPlanner';

const Stack = createNativeStackNavigator();

function PlaceScreen() {
  const { openPlaceAs } = useOpenInPlanner();
  return <Button label="Ride there" onPress={() => openPlaceAs(CASTLE, 'destination')} />;
}

test('a place from another screen opens the Planner as its destination', async () => {
  await renderWithProviders(
    <Stack.Navigator initialRouteName="Place">
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Place" component={PlaceScreen} />
    </Stack.Navigator>,
    { server: createPlannerServer() },
  );

  await pressControl('Ride there');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Stone Keep, Destination' })).toBeOnTheScreen();
});
