import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';

/** A link can open a visitor screen with nothing below it. Leaving then opens the first screen. */
export function useExitVisitorScreen(): () => void {
  const navigation = useNavigation();
  const firstRouteName = useNavigationState((state) => state.routeNames[0]);

  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.dispatch(CommonActions.reset({ routes: [{ name: firstRouteName }] }));
    }
  };
}
