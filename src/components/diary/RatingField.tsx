import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import type { QolDimension } from '../../domain/entities/qolEntry';
import type { QolControl } from '../../hooks/diary/useQolForm';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { FieldError } from '../form/FieldError';
import { Touchable } from '../Touchable';

const RATINGS = [1, 2, 3, 4, 5] as const;
type Rating = (typeof RATINGS)[number];

type Props = { control: QolControl; dimension: QolDimension };

export function RatingField({ control, dimension }: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: dimension });
  const selectedRating = RATINGS.find(rating => rating === field.value);
  const name = t(`diary.qol.dimensions.${dimension}`);

  function formatRating(rating: Rating): string {
    return t(`diary.qol.words.${dimension}.rating${rating}`);
  }

  function renderRating(rating: Rating): ReactElement {
    const isSelected = rating === selectedRating;
    return (
      <Touchable
        key={rating}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={t('diary.qol.choice', {
          dimension: name,
          rating,
          word: formatRating(rating),
        })}
        onPress={() => field.onChange(rating)}
        style={[styles.rating, isSelected && styles.selectedRating]}
      >
        <AppText
          variant="labelBold"
          tone={isSelected ? 'onPrimary' : 'default'}
        >
          {rating}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <View accessible style={styles.header}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {/* 5 is the worst rating of some dimensions and the best of others, so both ends are named. */}
          {selectedRating
            ? formatRating(selectedRating)
            : t('diary.qol.scale', {
                lowest: formatRating(1),
                highest: formatRating(5),
              })}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.ratings}>
        {RATINGS.map(renderRating)}
      </View>
      <FieldError error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: 4, paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  ratings: { flexDirection: 'row', gap: 5 },
  rating: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  selectedRating: {
    borderColor: tones.violet.foreground,
    backgroundColor: tones.violet.foreground,
  },
}));
