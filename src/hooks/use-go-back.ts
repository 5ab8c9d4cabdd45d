import { useNavigation } from "expo-router";

/** Closes the calling screen. Unlike `router.back`, a double tap does not close the one beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
