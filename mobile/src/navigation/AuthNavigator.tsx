import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { closeSignInPrompt, selectIsSignedIn } from '@spokeway/core/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';

import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { NewPasswordScreen } from '../screens/NewPasswordScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { SignInScreen } from '../screens/SignInScreen';
import type { AuthParamList, RootStackParamList } from './paramLists';

const Stack = createNativeStackNavigator<AuthParamList>();

/** The sign-in prompt. It closes on sign-in, and closing it resumes or drops a pending action. */
export function AuthNavigator({ navigation }: NativeStackScreenProps<RootStackParamList, 'Auth'>) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);
  useEffect(() => () => void dispatch(closeSignInPrompt()), [dispatch]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
