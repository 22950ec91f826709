import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getParameterAppearance } from '../../components/parameters/getParameterAppearance';
import { LatestValueCard } from '../../components/parameters/LatestValueCard';
import { ValueRow } from '../../components/parameters/ValueRow';
import { QueryView } from '../../components/QueryView';
import { RecordScreen } from '../../components/RecordScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { VirtualizedListCard } from '../../components/VirtualizedListCard';
import { getParameterChartKey } from '../../domain/charts/chartSelection';
import type { Parameter } from '../../domain/entities/parameter';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { formatParameterName } from '../../i18n/text/parameterText';
import type { RootScreenProps } from '../../types/navigation.type';
import { ParameterActions } from './ParameterActions';

const PAGE_SIZE = 50;

type ScreenProps = RootScreenProps<'ParameterDetail'>;

type Props = { parameter: Parameter };

function ParameterDetail({ parameter }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation<ScreenProps['navigation']>();
  const today = useToday();
  const parameterId = parameter.id;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useServiceQuery(
    ['parameterHistory', parameterId, limit],
    services => services.parameters.listRecentValues(parameterId, limit),
    { keepsPreviousData: true },
  );
  const values = query.isSuccess ? query.data : [];

  function loadNextPage(): void {
    if (values.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  function openChart(): void {
    navigation.popTo('Tabs', {
      screen: 'Charts',
      params: { metric: getParameterChartKey(parameterId) },
    });
  }

  const header = (
    <QueryView query={query}>
      {([latestValue]) =>
        latestValue ? (
          <>
            <LatestValueCard
              parameter={parameter}
              value={latestValue.value}
              onTrendPress={openChart}
            />
            <ParameterActions parameter={parameter} />
            <SectionTitle title={t('parameters.detail.history')} />
          </>
        ) : (
          <>
            <EmptyState
              {...getParameterAppearance(parameter.presetKey)}
              title={t('parameters.noValue')}
              message={t('parameters.detail.emptyMessage')}
            />
            <ParameterActions parameter={parameter} />
          </>
        )
      }
    </QueryView>
  );

  return (
    <StackScreen
      title={formatParameterName(parameter, localization)}
      isScrollable={false}
      footer={
        !parameter.archived && (
          <Button
            icon="plus"
            label={t('parameters.addValue')}
            onPress={() =>
              navigation.navigate('ParameterValueForm', { parameterId })
            }
          />
        )
      }
    >
      <VirtualizedListCard
        header={header}
        items={values}
        keyExtractor={({ id }) => id}
        onEndReached={loadNextPage}
        renderRow={record => (
          <ValueRow
            parameter={parameter}
            record={record}
            today={today}
            onPress={() =>
              navigation.navigate('ParameterValueForm', { valueId: record.id })
            }
          />
        )}
      />
    </StackScreen>
  );
}

export function ParameterDetailScreen({ route }: ScreenProps): ReactElement {
  const { t } = useLocalization();
  const { parameterId } = route.params;
  const query = useServiceQuery(['parameter', parameterId], services =>
    services.parameters.findParameter(parameterId),
  );
  return (
    <RecordScreen
      title={t('parameters.title')}
      query={query}
      // Undoing a preset's first value removes the preset, and this screen can be open then.
      notFoundState={
        <EmptyState
          {...getParameterAppearance(null)}
          title={t('parameters.detail.removed')}
        />
      }
    >
      {parameter => <ParameterDetail parameter={parameter} />}
    </RecordScreen>
  );
}
