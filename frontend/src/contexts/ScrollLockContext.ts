import { createRequiredContext } from './createRequiredContext';

/** Stops the surrounding screen or sheet from scrolling while a child tracks a finger. */
export const [ScrollLockContext, useScrollLock] =
  createRequiredContext<(isLocked: boolean) => void>('ScrollLockContext');
