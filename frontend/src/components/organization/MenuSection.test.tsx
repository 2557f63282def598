import { screen } from '@testing-library/react-native';

import { MenuSection } from './MenuSection';
import { renderScreen } from '../../../test/render';

test('a section whose rows are all excluded has no title', async () => {
  await renderScreen(<MenuSection title="Team">{[false, false]}</MenuSection>);

  expect(screen.queryByText('Team')).toBeNull();
});
