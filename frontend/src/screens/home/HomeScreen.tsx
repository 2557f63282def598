import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { HomeResponse } from '../../api/generated';
import { getHomeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BranchHeader } from '../../components/app/BranchHeader';
import { ClockedInSection } from '../../components/attendance/home/ClockedInSection';
import { EntrySection } from '../../components/home/EntrySection';
import { GreetingCard } from '../../components/home/GreetingCard';
import { HomeTiles } from '../../components/home/HomeTiles';
import { NeedsYouSection } from '../../components/home/NeedsYouSection';
import { SetupChecklistCard } from '../../components/home/SetupChecklistCard';
import { TodayCard } from '../../components/home/TodayCard';
import { BlockSkeleton, QueryView, Screen } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

/** "Next" and "today" change with the time alone, without any event. */
const REFETCH_INTERVAL_MS = 60_000;

export function HomeScreen() {
  const query = useQuery({
    ...getHomeOptions({ path: useBranch().path }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return (
    <Screen header={<BranchHeader />} query={query}>
      <QueryView query={query} skeleton={<BlockSkeleton heights={[186, 66, 180]} />}>
        {(home) => <HomeSections home={home} />}
      </QueryView>
    </Screen>
  );
}

function HomeSections({ home }: { home: HomeResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcoming = [], unfinished = [] } = home.appointments ?? {};

  return (
    <>
      {home.setup_checklist && <SetupChecklistCard checklist={home.setup_checklist} />}
      {home.appointments ? (
        <TodayCard date={home.date} appointments={home.appointments} />
      ) : (
        <GreetingCard date={home.date} />
      )}
      <HomeTiles />
      <EntrySection title={t('home.unfinished')} entries={unfinished} />
      <NeedsYouSection home={home} />
      {home.attendance && <ClockedInSection employees={home.attendance.clocked_in} />}
      <EntrySection
        title={t('home.upNext')}
        entries={upcoming.slice(1)}
        action={{
          label: t('common.tabs.schedule'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
        }}
      />
    </>
  );
}
