import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TodayHeader } from '../../components/today/TodayHeader';
import { useProfile } from '../../hooks/useProfile';
import type { TabScreenProps } from '../../types/navigation.type';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactElement {
  const { alias } = useProfile();
  const header = (
    <TodayHeader
      alias={alias}
      onReportPress={() => navigation.navigate('Report')}
      onSettingsPress={() => navigation.navigate('Settings')}
    />
  );
  return <Screen header={header} />;
}
