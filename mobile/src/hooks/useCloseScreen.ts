import { useNavigation } from '@react-navigation/native';

/**
 * Returns the function that closes the screen after a request. If the user has left the screen
 * meanwhile, it does nothing, where `goBack` would close another one.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
