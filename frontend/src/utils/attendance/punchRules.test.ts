import { evaluatePunch, measureDay } from './punchRules';
import cases from '../../../../backend/tests/rules/punch_cases.json';

function loadHistory({ history, punch_count }) {
  return cases.histories[history]
    .slice(0, punch_count)
    .map(([kind, punched_at, work_date]) => ({ kind, punched_at, work_date }));
}

test.each(cases.evaluations)('$name', (testCase) => {
  const [kind, punched_at] = testCase.punch;
  const clock = {
    punches: loadHistory(testCase),
    clock_mode: testCase.clock_mode ?? 4,
    timezone: cases.timezone,
  };

  const { workDate, code, status } = evaluatePunch(clock, { kind, punched_at });

  expect(workDate ?? code ?? status).toBe(testCase.expected);
});

test.each(cases.measurements)('minutes: $name', (testCase) => {
  expect(measureDay(loadHistory(testCase))).toEqual({
    workedMinutes: testCase.worked_minutes,
    overtimeMinutes: testCase.overtime_minutes,
  });
});
