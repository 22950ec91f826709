import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { PARAMETER_APPEARANCE } from '../../constants/appearance';
import type { ParameterOverview } from '../../domain/parameters/parameterOverview';
import type { LocalDate } from '../../domain/time/localDate';
import { useParameterOverviews } from '../../hooks/parameters/useParameterQueries';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import type { RootScreenProps } from '../../types/navigation.type';
import { ParameterCardList } from './ParameterCardList';

type Props = { overviews: ParameterOverview[]; today: LocalDate };

function ParameterGroups({ overviews, today }: Props): ReactElement {
  const { t } = useLocalization();
  if (overviews.length === 0) {
    return (
      <EmptyState
        {...PARAMETER_APPEARANCE}
        title={t('parameters.emptyTitle')}
        message={t('parameters.emptyMessage')}
      />
    );
  }
  const active = overviews.filter(({ parameter }) => !parameter.archived);
  const archived = overviews.filter(({ parameter }) => parameter.archived);
  return (
    <>
      <ParameterCardList overviews={active} date={today} />
      {archived.length > 0 && (
        <>
          <SectionTitle title={t('parameters.archive.title')} />
          <AppText variant="caption" tone="muted">
            {t('parameters.archive.explanation')}
          </AppText>
          <ParameterCardList overviews={archived} date={today} />
        </>
      )}
    </>
  );
}

export function ParametersScreen({
  navigation,
}: RootScreenProps<'Parameters'>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const query = useParameterOverviews(today);

  return (
    <StackScreen
      title={t('parameters.title')}
      footer={
        <Button
          icon="plus"
          label={t('parameters.addParameter')}
          onPress={() => navigation.navigate('ParameterForm', {})}
        />
      }
    >
      <QueryView query={query}>
        {overviews => <ParameterGroups overviews={overviews} today={today} />}
      </QueryView>
    </StackScreen>
  );
}
