import type { ReactElement } from 'react';
import {
  type ChartData,
  type ChartSelection,
  getParameterChartKey,
  listMetricGroups,
  type MetricGroup,
} from '../../domain/charts/chartSelection';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { formatParameterName } from '../../i18n/text/parameterText';
import type { TranslationKey } from '../../i18n/translation.type';
import { ScrollingChipGroup } from '../ScrollingChipGroup';

type Props = {
  data: ChartData;
  selection: ChartSelection;
  /** Receives a `DailyMetric` or a parameter's chart key. */
  onChange(key: string): void;
};

function getLabelKey(group: MetricGroup): TranslationKey {
  if (group === 'balance') {
    return 'charts.balance';
  }
  return group === 'PN' || group === 'EN'
    ? `common.categoriesShort.${group}`
    : `common.categories.${group}`;
}

export function ChartChips({ data, selection, onChange }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { enabledCategories } = useProfile();

  const groupOptions = listMetricGroups(
    data.period,
    enabledCategories,
    selection,
  ).map(group => ({
    value: group,
    label: t(getLabelKey(group)),
  }));
  const parameterOptions = [
    ...data.parameters.filter(({ archived }) => !archived),
    ...data.parameters.filter(({ archived }) => archived),
  ].map(parameter => {
    const name = formatParameterName(parameter, localization);
    return {
      value: getParameterChartKey(parameter.id),
      label: parameter.archived
        ? t('charts.archivedParameter', { name })
        : name,
    };
  });

  return (
    <ScrollingChipGroup
      accessibilityLabel={t('charts.subject')}
      options={[...groupOptions, ...parameterOptions]}
      value={
        selection.kind === 'metric'
          ? selection.group
          : getParameterChartKey(selection.parameter.id)
      }
      onChange={onChange}
    />
  );
}
