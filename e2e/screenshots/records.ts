import type { Actor } from '../support/business';

export async function getNextAppointment({ api }: Actor) {
  const [{ id }] = (await api.get('/home')).appointments.upcoming;
  return api.get(`/appointments/${id}`);
}

/** Returns the first record of the paged list at `path`. */
export async function getFirstItem({ api }: Actor, path: string) {
  return (await api.get(path)).items[0];
}
