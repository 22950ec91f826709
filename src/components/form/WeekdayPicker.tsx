import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import { WEEKDAYS } from '../../domain/time/localDate';
import { toggleSelection } from '../../helpers/selection.helper';
import { useField } from '../../hooks/useField';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldBinding } from '../../types/field.type';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
  FieldLabelProps;

/** Holds weekday indexes in ascending order. 0 is Sunday. */
export function WeekdayPicker<Input extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: Props<Input, Output>): ReactElement {
  const { format } = useLocalization();
  const styles = useStyles();
  const { value, error, changeValue } = useField<number[], Input, Output>({
    control,
    name,
  });
  return (
    <FieldFrame {...labelProps} error={error}>
      <View role="group" aria-label={labelProps.label} style={styles.row}>
        {format.orderedWeekdays.map(weekday => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={format.weekday(weekday, 'long')}
              onPress={() =>
                changeValue(toggleSelection(WEEKDAYS, value, weekday))
              }
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <AppText
                  variant="captionStrong"
                  tone={isSelected ? 'onPrimary' : 'muted'}
                >
                  {format.weekday(weekday)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    marginHorizontal: -3,
  },
  // The week stays on one line unless large text makes it wrap.
  target: { flexGrow: 1, minWidth: '14%', paddingHorizontal: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
