import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ChartChips } from '../../components/charts/ChartChips';
import { getChartAppearance } from '../../components/charts/chartTheme';
import { DayRow } from '../../components/charts/DayRow';
import { MetricChartCard } from '../../components/charts/MetricChartCard';
import { ParameterChartCard } from '../../components/charts/ParameterChartCard';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VirtualizedListCard } from '../../components/VirtualizedListCard';
import {
  type ChartData,
  resolveChartSelection,
} from '../../domain/charts/chartSelection';
import type { GuideTopic } from '../../domain/guide/guideTopics';
import { useLocalization } from '../../hooks/useLocalization';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import {
  type ChartDayText,
  describeChartDays,
} from '../../i18n/text/chartDayText';
import { setChartDayCount } from '../../store/chartRange.slice';
import { useAppSelector } from '../../store/store';
import type { TabScreenProps } from '../../types/navigation.type';

const DAY_COUNTS = [7, 30, 90];

type Navigation = TabScreenProps<'Charts'>['navigation'];

type Props = {
  data: ChartData;
  /** A `DailyMetric` or a parameter's chart key. */
  selectionKey: string | undefined;
};

function RangeControl(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const dayCount = useAppSelector(state => state.chartRange.dayCount);
  return (
    <SegmentedControl
      accessibilityLabel={t('charts.range')}
      options={DAY_COUNTS.map(value => ({
        value,
        label: t('charts.rangeDays', { dayCount: value }),
      }))}
      value={dayCount}
      onChange={value => dispatch(setChartDayCount(value))}
    />
  );
}

/** Memoized, because the list renders every row again with each batch that it adds. */
const DayLink = memo(function DayLink({
  day,
}: {
  day: ChartDayText;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { selectDate } = useSelectedDate();

  function openDay(): void {
    selectDate(day.date);
    navigation.navigate('Today');
  }

  return <DayRow day={day} onPress={openDay} />;
});

/** Memoized, so that a change of tab does not redraw the chart. */
export const ChartsContent = memo(function ChartsContent({
  data,
  selectionKey,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation<Navigation>();
  const { period } = data;
  const selection = resolveChartSelection(selectionKey, data);
  const days = describeChartDays(period.days, selection, localization);
  const isEmpty =
    selection.kind === 'metric'
      ? selection.availableMetrics.length === 0
      : selection.values.length === 0;
  // A weekly weight would otherwise list six empty rows for each value.
  const listedDays = days
    .filter(day => selection.kind === 'metric' || day.hasValue)
    .reverse();

  const selectChart = (metric: string): void =>
    navigation.setParams({ metric });
  const openGuide = (topic: GuideTopic): void =>
    navigation.navigate('Guide', { topic });

  const chartCard =
    selection.kind === 'metric' ? (
      <MetricChartCard
        selection={selection}
        period={period}
        days={days}
        onMetricChange={selectChart}
        onGuidePress={openGuide}
      />
    ) : (
      <ParameterChartCard
        selection={selection}
        days={days}
        onGuidePress={openGuide}
      />
    );
  const header = (
    <>
      <ChartChips data={data} selection={selection} onChange={selectChart} />
      <RangeControl />
      {isEmpty ? (
        <Card>
          <EmptyState
            {...getChartAppearance(selection)}
            title={t('charts.emptyTitle')}
            message={t('charts.emptyMessage', { dayCount: days.length })}
          />
        </Card>
      ) : (
        <>
          {chartCard}
          <SectionTitle title={t('charts.dayByDay')} />
        </>
      )}
    </>
  );

  return (
    <VirtualizedListCard
      header={header}
      items={isEmpty ? [] : listedDays}
      initialNumToRender={7}
      keyExtractor={({ date }) => date}
      renderRow={day => <DayLink day={day} />}
    />
  );
});
