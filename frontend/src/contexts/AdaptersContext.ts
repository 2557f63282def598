import { createRequiredContext } from './createRequiredContext';
import type { Adapters } from '../adapters/types';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
