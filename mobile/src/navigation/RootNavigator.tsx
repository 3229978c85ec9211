import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RideLayout } from '../components/guidance/RideLayout';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MyDownloadsScreen } from '../screens/MyDownloadsScreen';
import { MyToursScreen } from '../screens/MyToursScreen';
import { AboutScreen } from '../screens/AboutScreen';
import { DeparturesScreen } from '../screens/DeparturesScreen';
import { GetHomeByTrainScreen } from '../screens/GetHomeByTrainScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { NavigationScreen } from '../screens/NavigationScreen';
import { PublishTourScreen } from '../screens/PublishTourScreen';
import { TourDetailScreen } from '../screens/TourDetailScreen';
import { TourExperiencesScreen } from '../screens/TourExperiencesScreen';
import { TourMapScreen } from '../screens/TourMapScreen';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/useThemedStyles';
import { AuthNavigator } from './AuthNavigator';
import type { RootStackParamList } from './paramLists';
import { SignInPromptOpener } from './SignInPromptOpener';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const navigationTheme = useThemedStyles(createNavigationTheme);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <RideLayout routeName={state.routes[state.index]?.name}>{children}</RideLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Auth" component={AuthNavigator} />
        <Stack.Screen
          name="Navigation"
          component={NavigationScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="TourDetail" component={TourDetailScreen} />
        <Stack.Screen name="TourMap" component={TourMapScreen} />
        <Stack.Screen name="TourExperiences" component={TourExperiencesScreen} />
        <Stack.Screen name="PublishTour" component={PublishTourScreen} />
        <Stack.Screen name="MyDownloads" component={MyDownloadsScreen} />
        <Stack.Screen name="MyTours" component={MyToursScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Departures" component={DeparturesScreen} />
        <Stack.Screen name="GetHomeByTrain" component={GetHomeByTrainScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <SignInPromptOpener />
    </NavigationContainer>
  );
}

function createNavigationTheme({ colors, colorScheme }: Theme) {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      background: colors.background,
      border: colors.divider,
      card: colors.background,
      notification: colors.nodeBadge,
      primary: colors.accent,
      text: colors.text,
    },
  };
}
