import type { ReactElement } from 'react';
import { ChartsSkeleton } from '../../components/charts/ChartsSkeleton';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/TabScreen';
import { createRangeEndingOn } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppSelector } from '../../store/store';
import type { TabScreenProps } from '../../types/navigation.type';
import { ChartsContent } from './ChartsContent';

export function ChartsScreen({
  navigation,
  route,
}: TabScreenProps<'Charts'>): ReactElement {
  const { t } = useLocalization();
  const dayCount = useAppSelector(state => state.chartRange.dayCount);
  const range = createRangeEndingOn(useToday(), dayCount);
  const query = useServiceQuery(
    ['chartData', range],
    services => services.charts.getChartData(range),
    { keepsPreviousData: true },
  );

  return (
    <TabScreen
      title={t('common.tabs.Charts')}
      isScrollable={!query.isSuccess}
      headerAction={
        <IconButton
          icon="file-document-outline"
          accessibilityLabel={t('common.report')}
          onPress={() => navigation.navigate('Report')}
        />
      }
    >
      <QueryView query={query} skeleton={<ChartsSkeleton />}>
        {data => (
          <ChartsContent data={data} selectionKey={route.params?.metric} />
        )}
      </QueryView>
    </TabScreen>
  );
}
