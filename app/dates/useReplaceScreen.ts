import { StackActions, useNavigation } from "@react-navigation/native";

import type { DateRoutes } from "./DateRoutes";

/**
 * Returns a function that replaces this screen and reports whether it did. It does nothing once the user has left,
 * since a late response would otherwise replace whichever screen is then on top.
 */
export function useReplaceScreen(): <Name extends keyof DateRoutes>(name: Name, params: DateRoutes[Name]) => boolean {
  const navigation = useNavigation();

  return (name, params) => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      navigation.dispatch(StackActions.replace(name, params));
    }
    return isFocused;
  };
}
