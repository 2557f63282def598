import { act, renderHook } from '@testing-library/react-native';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod/v3';

import { requireChoice } from './appointments/slotSchema';
import { useAppForm } from './useAppForm';
import { zEmployeeCreateRequest, zResourceRequest } from '../api/generated/zod.gen';
import { i18n } from '../i18n';
import { amountSchema } from '../utils/sales/pricing';

const { name, email, role_ids } = zEmployeeCreateRequest.shape;
const { capacity } = zResourceRequest.shape;

async function getErrorMessage(fieldSchema: z.ZodType, value: unknown) {
  const { result } = renderHook(() =>
    useAppForm<FieldValues, FieldValues>({
      schema: z.object({ field: fieldSchema }),
      defaultValues: { field: value },
      footerErrorField: 'field',
      onSubmit: jest.fn(),
    }),
  );
  await act(() => result.current.submission.submit());
  return result.current.submission.errorMessage;
}

test.each([
  ['an empty text', name, '', 'This is required.'],
  ['a missing value', name, null, 'This is required.'],
  ['an empty email address', email, '', 'This is required.'],
  ['a long text', name, 'a'.repeat(101), 'Use at most 100 characters.'],
  ['a partial email address', email, 'mia@example', 'Enter a full email address.'],
  ['an empty list', role_ids, [], 'Choose at least one.'],
  ['a number below the minimum', capacity, 0, 'Enter at least 1.'],
  ['a number above the maximum', capacity, 1001, 'Enter at most 1000.'],
  ['a fraction', capacity, 1.5, 'Check this entry.'],
  ['a malformed amount', amountSchema, '1.2.3', 'Check this entry.'],
])('explains why it refuses %s', async (_, fieldSchema, value, expectedMessage) => {
  expect(await getErrorMessage(fieldSchema, value)).toBe(expectedMessage);
});

test("prefers a rule's own message", async () => {
  expect(await getErrorMessage(requireChoice('staff'), null)).toBe(
    i18n.t('appointments.editor.staffRequired'),
  );
});
