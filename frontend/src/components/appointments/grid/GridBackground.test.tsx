import { act, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { GridBackground } from './GridBackground';
import { renderScreen } from '../../../../test/render';
import { i18n } from '../../../i18n';

afterEach(() => act(() => i18n.changeLanguage('en')));

test('a block’s label follows a change of language', async () => {
  const range = { startMinute: 480, endMinute: 540 };
  await renderScreen(
    <GridBackground
      blocks={[{ ...range, kind: 'closed' }]}
      geometry={{ ...range, columnCount: 1, columnWidth: 200 }}
      scrollX={makeMutable(0)}
    />,
  );
  await screen.findByText('Closed');

  await act(() => i18n.changeLanguage('zh-Hant'));

  expect(screen.getByText(i18n.t('appointments.blocks.closed'))).toBeOnTheScreen();
});
