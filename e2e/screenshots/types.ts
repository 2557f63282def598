import type { Page } from '@playwright/test';

import type { TabName } from '../../frontend/src/navigation/tabDefinitions';
import type { ApiClient } from '../support/api';
import type { Actor } from '../support/business';
import type { Phone } from '../support/phone';

/** Every route of the navigator. `Tabs` and `BranchRedirect` render no content of their own. */
export type ScreenName =
  Exclude<keyof ReactNavigation.RootParamList, 'Tabs' | 'BranchRedirect'> | TabName;

export type LoginLabel = 'Owner' | 'Manager' | 'Front desk' | 'Coach' | 'New hire';

export interface Demo {
  signInAs(label: LoginLabel, branchName?: string): Promise<Actor>;
}

export interface StepContext {
  phone: Phone;
  page: Page;
  api: ApiClient;
  demo: Demo;
  /** Where the files of the current catalogue entry are saved. */
  outputDirectory: string;
}

export type Step = (context: StepContext) => Promise<unknown>;

/** Steps that run in order on one page. Each is followed by a capture named after its key. */
export type StepSequence = Partial<Record<string, Step>>;

interface ScreenState {
  open: Step;
  /** Visible only once the screen is in this state. */
  expectedText: string | RegExp;
}

export interface ScreenEntry extends ScreenState {
  /**
   * The GET request that the screen waits for, without `/branches/<id>`; `*` matches one segment.
   * It adds the loading, error and offline states.
   */
  requestPath?: string;
  /** A loaded form shows no offline banner, so its offline state is captured before it loads. */
  isForm?: boolean;
  /** Adds the no-permission state. */
  needsPermission?: boolean;
  /** The screen belongs to no brand, so it has no second-brand variant. */
  isUnbranded?: boolean;
  /** The screen reads its language or brand only on mount, so each of those variants reopens it. */
  needsReopen?: boolean;
  empty?: ScreenState;
  /** Adds the validation-error state. */
  submitInvalid?: Step;
  /** Sheets, dialogs and other views. Each sequence starts from the loaded state. */
  extras?: StepSequence[];
}

export type AreaCatalogue = Partial<Record<ScreenName, ScreenEntry>>;
