import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { computeDraftScore } from '../../domain/diary/qolForm';
import type { QolControl } from '../../hooks/diary/useQolForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { DateTimePicker } from '../DateTimePicker';
import { Figure } from '../Figure';
import { FieldError } from '../form/FieldError';
import { Icon } from '../Icon';
import { SummaryCard } from '../SummaryCard';
import { Touchable } from '../Touchable';

type Props = { control: QolControl };

/** The form's date and its live score. */
export function QolScoreCard({ control }: Props): ReactElement {
  const { t, format } = useLocalization();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'date' });
  const score = computeDraftScore(useWatch({ control }));
  const dateText = format.calendarDate(field.value, today);
  const scoreLabel =
    score === null
      ? t('diary.qol.noScoreLabel')
      : t('diary.qol.scoreLabel', { score });

  return (
    <View>
      <SummaryCard style={styles.card}>
        <Touchable
          accessibilityLabel={`${t('common.date')}, ${dateText}. ${t('diary.qol.question')}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.dateButton}
        >
          <View style={styles.date}>
            <AppText variant="caption" tone="neutral">
              {dateText}
            </AppText>
            <Icon name="chevron-down" size={18} tone="neutral" />
          </View>
          <AppText variant="heading">{t('diary.qol.question')}</AppText>
        </Touchable>
        <View accessible role="img" aria-label={scoreLabel} aria-live="polite">
          <Figure value={score === null ? '–' : `${score}`} unit="/ 100" />
        </View>
      </SummaryCard>
      <FieldError error={fieldState.error?.message} />
      {/* Outside the card, whose children always have the dark theme. */}
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        label={t('common.date')}
        value={field.value}
        maximumDate={today}
        onChange={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: 8,
  },
  dateButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    justifyContent: 'center',
  },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
