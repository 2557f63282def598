import { fireEvent, screen } from '@testing-library/react-native';

import { SummaryCard } from './SummaryCard';
import { renderScreen } from '../../../test/render';

const DAYS = [4, 23, -2].map((size, index) => ({
  date: `2027-03-0${index + 1}`,
  size,
  valueText: `${size} visits`,
}));

function renderCard(changePercent = null, lastDate = '2027-02-03') {
  const comparison = {
    change_percent: changePercent,
    previous_period: { first_date: '2027-02-01', last_date: lastDate },
  };
  return renderScreen(
    <SummaryCard
      title="Visits"
      scopeLabel="Riverside"
      valueText="25"
      comparison={comparison}
      days={DAYS}
      formatAxisValue={String}
    />,
  );
}

test.each([
  [8.2, '2027-02-28', '+8.2% on February'],
  [-50, '2027-02-03', '−50% on 1–3 February'],
  [null, '2027-02-28', 'Nothing in February to compare with'],
])('a change of %s up to %s reads "%s"', async (changePercent, lastDate, expectedText) => {
  await renderCard(changePercent, lastDate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the highest day is selected at first', async () => {
  await renderCard();

  expect(screen.getByText('23 visits')).toBeOnTheScreen();
});

test('a screen reader steps through the days', async () => {
  await renderCard();

  fireEvent(screen.getByLabelText('Chart by day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('-2 visits')).toBeOnTheScreen();
});
