import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api';
import type { Actor } from './business';

export interface SentPush {
  title: string;
  body: string;
  data: { id: string; branch_id: string; link: { target: string; record_id: string | null } };
}

/** Signs `actor` in on a further phone that allows push, and returns its device token. */
export async function registerDevice(actor: Actor): Promise<string> {
  const deviceToken = randomUUID();
  const userApi = await actor.api.signIn(actor.email);
  await userApi.put('/device-token', { token: deviceToken, platform: 'ios' });
  return deviceToken;
}

/** `api` is the fixture of that name. A push is sent after the commit, so use `expect.poll`. */
export function listSentPushes(api: ApiClient, deviceToken: string): Promise<SentPush[]> {
  return api.get(`/dev/pushes?device_token=${deviceToken}`);
}
