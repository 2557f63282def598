import { clock } from './clock';
import { networkMonitor } from './networkMonitor';
import { printer } from './printer';
import { pushNotifications } from './pushNotifications';
import { scanner } from './scanner';
import { sharing } from './sharing';
import { SignaturePad } from './signaturePad';
import { tokenStore } from './tokenStore';
import { systemDocumentPicker } from '../../src/adapters/documentPicker';
import { systemImagePicker } from '../../src/adapters/imagePicker';
import type { Adapters } from '../../src/adapters/types';

export const browserAdapters: Adapters = {
  clock,
  documentPicker: systemDocumentPicker,
  imagePicker: systemImagePicker,
  networkMonitor,
  printer,
  scanner,
  sharing,
  SignaturePad,
  tokenStore,
  pushNotifications,
};
