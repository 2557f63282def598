import { type Actor, addEmployee } from './business';
import { getInstant } from './environment';

export const FEBRUARY_DATE = '2027-02-10';

/** Adds the coach Jonas Berg, employed since January at 28,000 for every day of the week. */
export async function addPaidCoach(owner: Actor): Promise<Actor> {
  const coach = await addEmployee(owner, 'Jonas Berg', 'Coach');
  await owner.api.put(`/employees/${coach.employeeId}/employment`, {
    hire_date: '2027-01-01',
    clock_mode: 4,
    home_branch_id: owner.branchId,
  });
  await owner.api.put(`/employees/${coach.employeeId}/pay-terms/2027-01`, {
    monthly_salary: '28000',
    hourly_overtime_rate: '200',
    working_weekdays: [0, 1, 2, 3, 4, 5, 6],
    minutes_per_day: 480,
  });
  return coach;
}

export async function recordSlots(employee: Actor, date: string, times: string[]): Promise<void> {
  for (const [index, time] of times.entries()) {
    await employee.api.post('/clock/punches', {
      kind: `slot${index + 1}`,
      punched_at: getInstant(time, date),
    });
  }
}
