import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/layout';
import type {
  Parameter,
  ParameterValue,
} from '../../domain/entities/parameter';
import {
  listOutOfRangeValues,
  type ParameterOverview,
} from '../../domain/parameters/parameterOverview';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import { haveSameYear } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { joinDetails, joinWithCommas } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { createThemedStyles } from '../../hooks/useTheme';
import {
  formatBoundsCaption,
  formatParameterName,
  formatParameterValue,
} from '../../i18n/text/parameterText';
import { AppText } from '../AppText';
import { RangeFlagBadge } from '../RangeFlagBadge';
import { CardButton } from '../today/CardButton';
import { CategoryCard } from '../today/CategoryCard';
import { FlaggedValue } from './FlaggedValue';
import { getParameterAppearance } from './getParameterAppearance';

type EarlierValueProps = { parameter: Parameter; record: ParameterValue };

type Props = {
  overview: ParameterOverview;
  onPress(): void;
  onAddPress(): void;
};

function EarlierValue({ parameter, record }: EarlierValueProps): ReactElement {
  const { t, format } = useLocalization();
  const styles = useStyles();
  return (
    <View accessible role="group" style={styles.earlierValue}>
      <AppText variant="caption" tone="muted">
        {t('parameters.earlierAt', {
          time: format.time(getTimePart(record.at)),
        })}
      </AppText>
      <FlaggedValue value={record.value} parameter={parameter} />
    </View>
  );
}

/** Shows the latest value, and below it the day's earlier values that were out of range. */
export function ParameterCard({
  overview: { parameter, latestValue, dayValues },
  onPress,
  onAddPress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const today = useToday();

  function formatValueTime({ at }: ParameterValue): string {
    if (dayValues.length > 0) {
      return format.time(getTimePart(at));
    }
    const isThisYear = haveSameYear(getDatePart(at), today);
    const formatDate = isThisYear ? format.shortDate : format.shortDateWithYear;
    return formatDate(getDatePart(at));
  }

  const appearance = getParameterAppearance(parameter.presetKey);
  const name = formatParameterName(parameter, localization);
  const caption = latestValue
    ? joinDetails([name, formatValueTime(latestValue)])
    : name;
  const valueText = latestValue
    ? formatParameterValue(latestValue.value, parameter, localization)
    : t('parameters.noValue');
  const flag = latestValue && getRangeFlag(latestValue.value, parameter);
  const boundsCaption = formatBoundsCaption(parameter, localization);
  const earlierValues = listOutOfRangeValues(dayValues.slice(0, -1), parameter);

  return (
    <CategoryCard
      {...appearance}
      caption={caption}
      value={valueText}
      valueTone={flag ? 'danger' : 'default'}
      accessibilityLabel={joinWithCommas([
        caption,
        valueText,
        boundsCaption,
        flag && t(`common.${flag}`),
      ])}
      onPress={onPress}
      detail={
        boundsCaption && (
          <AppText variant="caption" tone="muted">
            {boundsCaption}
          </AppText>
        )
      }
      badge={flag && <RangeFlagBadge flag={flag} />}
      buttons={
        !parameter.archived && (
          <CardButton
            icon="plus"
            tone={appearance.tone}
            accessibilityLabel={t('parameters.addValueTo', { name })}
            onPress={onAddPress}
          />
        )
      }
      footer={
        earlierValues.length > 0 &&
        earlierValues.map(record => (
          <EarlierValue key={record.id} parameter={parameter} record={record} />
        ))
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  earlierValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 4,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
