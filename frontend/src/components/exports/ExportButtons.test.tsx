import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { PayrollExportButton } from './ExportButtons';
import { renderScreen } from '../../../test/render';
import { buildRefusal, stubServer } from '../../../test/server';

async function pressExport(shareFile = jest.fn()) {
  await renderScreen(<PayrollExportButton month="2027-02" />, {
    adapters: { sharing: { shareFile, shareText: jest.fn() } },
  });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Export' }));
}

test('the downloaded bytes are shared under a descriptive name', async () => {
  const content = Uint8Array.of(80, 75, 3, 4);
  const shareFile = jest.fn();
  stubServer(() => ({ data: content.buffer }));

  await pressExport(shareFile);

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Payroll 2027-02 Riverside', extension: 'xlsx', content }),
    ),
  );
});

test('a refusal that arrives as bytes is explained', async () => {
  const { status, data } = buildRefusal('export_too_many_rows', { max_row_count: 250000 });
  stubServer(() => ({ status, data: new TextEncoder().encode(JSON.stringify(data)).buffer }));

  await pressExport();

  expect(await screen.findByText(/more than 250,000 rows/)).toBeOnTheScreen();
});

test.each(['data_export', 'salaries_manage'])(
  '%s alone offers no payroll export',
  async (permission) => {
    await renderScreen(<PayrollExportButton month="2027-02" />, {
      membership: { permissions: [permission] },
    });

    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  },
);
