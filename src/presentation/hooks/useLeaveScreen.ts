import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user has left the screen during a slow request. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
