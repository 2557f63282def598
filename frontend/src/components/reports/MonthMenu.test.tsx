import { screen } from '@testing-library/react-native';

import { MonthMenu } from './MonthMenu';
import { renderScreen } from '../../../test/render';

test('a month of another year is abbreviated, so that the title beside it fits', async () => {
  await renderScreen(<MonthMenu month="2026-09" onChange={jest.fn()} />);

  expect(screen.getByText('Sep 2026')).toBeOnTheScreen();
});

test('the month grows to at most 130%, so that the title beside it fits', async () => {
  await renderScreen(<MonthMenu month="2027-02" onChange={jest.fn()} />);

  expect(screen.getByText('February')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
