import { createRequiredContext } from './createRequiredContext';
import type { Membership, Module, Permission } from '../api/generated';

export interface CurrentBranch extends Membership {
  /** The path parameters that every staff route takes. */
  path: { branch_id: string };
  timezone: string;
  currency: string;
  /** True at the head office for everyone but the default merchant. */
  isHeadOfficeLocked: boolean;
  hasPermission(permission: Permission): boolean;
  hasModule(module: Module): boolean;
  canUse(permission: Permission, module: Module): boolean;
}

export const [BranchContext, useBranch] = createRequiredContext<CurrentBranch>('BranchContext');

export function buildCurrentBranch(membership: Membership): CurrentBranch {
  const hasPermission = (permission: Permission) => membership.permissions.includes(permission);
  const hasModule = (module: Module) => membership.modules.includes(module);
  return {
    ...membership,
    path: { branch_id: membership.branch.id },
    timezone: membership.branch.timezone,
    currency: membership.brand.currency,
    isHeadOfficeLocked: membership.branch.is_head_office && !membership.is_default_merchant,
    hasPermission,
    hasModule,
    canUse: (permission, module) => hasPermission(permission) && hasModule(module),
  };
}
