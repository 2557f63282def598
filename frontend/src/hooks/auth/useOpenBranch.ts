import { CommonActions, useNavigation } from '@react-navigation/native';

import { useAccount } from '../../contexts/AccountContext';

type RootParamList = ReactNavigation.RootParamList;

/** A screen of the root stack with its parameters. */
export type RootRoute = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

const HOME_ROUTE: RootRoute = { name: 'Tabs', params: undefined };

/** Returns a function that makes a branch the current one and shows `route`, or else its Home. */
export function useOpenBranch(): (branchId: string, route?: RootRoute) => void {
  const navigation = useNavigation();
  const { currentMembership, selectBranch } = useAccount();

  return (branchId, route = HOME_ROUTE) => {
    // Without a current branch there are no tabs yet, and the navigator opens them by itself.
    if (currentMembership) {
      const routes = route.name === 'Tabs' ? [route] : [HOME_ROUTE, route];
      navigation.dispatch(CommonActions.reset({ routes }));
    }
    selectBranch(branchId);
  };
}
