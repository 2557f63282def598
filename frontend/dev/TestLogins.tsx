import { useQuery } from '@tanstack/react-query';
import { create as createHttpClient } from 'axios';

import { serverUrl } from './serverUrl';
import type { SessionResponse } from '../src/api/generated';
import { Button, Grid, Section } from '../src/components/ui';
import { useFeedback } from '../src/contexts/FeedbackContext';
import { useSession } from '../src/contexts/SessionContext';

const devApi = createHttpClient({ baseURL: `${serverUrl}/dev` });

export function TestLogins() {
  const { signIn } = useSession();
  const { showError } = useFeedback();
  const { data: logins = [] } = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () => (await devApi.get<{ label: string; email: string }[]>('/logins')).data,
  });

  async function signInAs(email: string): Promise<void> {
    const response = await devApi.post<SessionResponse>('/sessions', { email });
    await signIn(response.data.token);
  }

  return (
    <Section title="Test logins">
      <Grid columnCount={2}>
        {logins.map(({ label, email }) => (
          <Button
            key={email}
            variant="secondary"
            isCompact
            label={label}
            onPress={() => signInAs(email).catch(showError)}
          />
        ))}
      </Grid>
    </Section>
  );
}
