import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import type { IntakeOutputControl } from '../../hooks/diary/useIntakeOutputForm';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { FieldCard } from '../FieldCard';
import { Touchable } from '../Touchable';
import {
  BRISTOL_TYPES,
  BristolDrawing,
  type BristolType,
} from './BristolDrawing';

const TILE_MARGIN = 4;

type Props = { control: IntakeOutputControl };

/** The type is optional, so pressing the selected one clears it. */
export function BristolCard({ control }: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const { field } = useController({ control, name: 'bristol' });
  const selectedType = BRISTOL_TYPES.find(type => type === field.value);

  function formatBristolType(bristol: BristolType): string {
    const meaning = t(`diary.bristolMeanings.type${bristol}`);
    return t('diary.bristolChoice', { bristol, meaning });
  }

  function renderType(type: BristolType): ReactElement {
    const isSelected = type === selectedType;
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatBristolType(type)}
        onPress={() => field.onChange(isSelected ? null : type)}
        style={styles.target}
      >
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
          <BristolDrawing type={type} />
          <AppText variant="label">{type}</AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <FieldCard icon="toilet" title={t('diary.bristolTitle')}>
      <View
        role="radiogroup"
        aria-label={t('diary.bristolTitle')}
        style={styles.grid}
      >
        {BRISTOL_TYPES.map(renderType)}
      </View>
      <AppText variant="caption" tone="muted">
        {selectedType
          ? formatBristolType(selectedType)
          : t('diary.bristolHint')}
      </AppText>
    </FieldCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  target: { width: '25%', padding: TILE_MARGIN },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
}));
