import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { AccessGuard, type AccessRequirement } from './AccessGuard';
import { ScreenErrorBoundary } from '../components/app/ScreenErrorBoundary';

type ScreenLayout = (props: PropsWithChildren) => ReactElement;

/** Each stack screen hosts its own sheets, so they share its contexts and stay behind the next screen. */
export const renderSheetHost: ScreenLayout = ({ children }) => (
  <ScreenErrorBoundary>
    <Portal.Host>{children}</Portal.Host>
  </ScreenErrorBoundary>
);

/** Returns the `layout` of a stack screen that needs a module or a permission. */
export function requireAccess(requirement: AccessRequirement): ScreenLayout {
  return ({ children }) =>
    renderSheetHost({ children: <AccessGuard requirement={requirement}>{children}</AccessGuard> });
}
