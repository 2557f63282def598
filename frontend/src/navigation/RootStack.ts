import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccount } from '../contexts/AccountContext';
import { useSession } from '../contexts/SessionContext';
import { appointmentRoutes } from './routes/appointments';
import { attendanceRoutes } from './routes/attendance';
import { catalogRoutes } from './routes/catalog';
import { contractRoutes } from './routes/contracts';
import { customerRoutes } from './routes/customers';
import { importRoutes } from './routes/imports';
import { messagingRoutes } from './routes/messaging';
import { notificationRoutes } from './routes/notifications';
import { organizationRoutes } from './routes/organization';
import { payrollRoutes } from './routes/payroll';
import { prepaidRoutes } from './routes/prepaid';
import { reportRoutes } from './routes/reports';
import { salesRoutes } from './routes/sales';
import { scheduleRoutes } from './routes/schedule';
import { receptionRoutes, visitorRoutes } from './routes/visitors';
import { renderSheetHost } from './screenLayouts';
import { Tabs } from './Tabs';
import { BranchPickerScreen } from '../screens/auth/BranchPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { OnboardingScreen } from '../screens/contracts/OnboardingScreen';
import { BusinessSetupScreen } from '../screens/organization/SetupScreens';
import { VisitorScanScreen } from '../screens/visitors/VisitorScanScreen';

function useIsSignedOut(): boolean {
  return useSession().token === null;
}

function useHasBranch(): boolean {
  return useAccount().currentMembership !== undefined;
}

function useIsActiveEmployee(): boolean {
  return useAccount().currentMembership?.employee.status === 'active';
}

function useNeedsBranch(): boolean {
  const isSignedOut = useIsSignedOut();
  return !useHasBranch() && !isSignedOut;
}

export const RootStack = createNativeStackNavigator({
  // From iOS 26 the back swipe starts anywhere by default, also on a slider or a week strip.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: renderSheetHost,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignInScreen, linking: 'sign-in' },
        VerifyCode: VerifyCodeScreen,
        VisitorScan: VisitorScanScreen,
      },
    },
    WithoutBranch: {
      if: useNeedsBranch,
      screens: {
        ChooseBranch: { screen: BranchPickerScreen, linking: 'branches' },
        BusinessSetup: BusinessSetupScreen,
      },
    },
    AtBranch: {
      if: useIsActiveEmployee,
      screens: {
        Tabs,
        SwitchBranch: { screen: BranchPickerScreen, linking: 'switch-branch' },
        ...appointmentRoutes,
        ...attendanceRoutes,
        ...catalogRoutes,
        ...contractRoutes,
        ...customerRoutes,
        ...importRoutes,
        ...messagingRoutes,
        ...notificationRoutes,
        ...organizationRoutes,
        ...payrollRoutes,
        ...prepaidRoutes,
        ...reportRoutes,
        ...scheduleRoutes,
        ...salesRoutes,
        ...receptionRoutes,
      },
    },
    // After `AtBranch`, so that it is the initial screen only for an onboarding employee.
    NewHire: { if: useHasBranch, screens: { Onboarding: OnboardingScreen } },
    // Last, because the first available screen is the initial one.
    Public: { screens: visitorRoutes },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging needs an interface.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
