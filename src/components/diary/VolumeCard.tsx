import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { VolumeScale } from '../../domain/diary/bodySize';
import {
  decrementVolume,
  incrementVolume,
  VOLUME_PRESETS_ML,
  VOLUME_STEPS_ML,
  type VolumeKind,
} from '../../domain/diary/volumePresets';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { IntakeOutputControl } from '../../hooks/diary/useIntakeOutputForm';
import { useLocalization } from '../../hooks/useLocalization';
import { ChipGroup } from '../ChipGroup';
import { FieldCard } from '../FieldCard';
import { FieldError } from '../form/FieldError';
import { IconButton } from '../IconButton';
import { VolumeInput } from './VolumeInput';

type Props = {
  control: IntakeOutputControl;
  kind: VolumeKind;
  scale: VolumeScale;
};

export function VolumeCard({ control, kind, scale }: Props): ReactElement {
  const { t, format } = useLocalization();
  const { field, fieldState } = useController({ control, name: 'volumeMl' });
  const volumeMl = parseWholeNumber(field.value);
  const isOptional = kind === 'stool' || kind === 'vomit';

  function stepVolume(computeVolume: typeof incrementVolume): void {
    const nextMl = computeVolume(volumeMl ?? 0, VOLUME_STEPS_ML[scale]);
    // Stepping an optional volume all the way down means "not measured", not 0 mL.
    field.onChange(isOptional && nextMl === 0 ? '' : String(nextMl));
    AccessibilityInfo.announceForAccessibility(format.volume(nextMl));
  }

  function selectPreset(presetMl: number): void {
    field.onChange(isOptional && presetMl === volumeMl ? '' : String(presetMl));
  }

  return (
    <FieldCard
      icon="beaker-outline"
      title={t(isOptional ? 'diary.optionalVolume' : 'diary.volume')}
    >
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          accessibilityLabel={t('diary.decrease')}
          isDisabled={!volumeMl}
          onPress={() => stepVolume(decrementVolume)}
        />
        <VolumeInput
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
        />
        <IconButton
          icon="plus"
          accessibilityLabel={t('diary.increase')}
          onPress={() => stepVolume(incrementVolume)}
        />
      </View>
      <FieldError error={fieldState.error?.message} />
      <ChipGroup
        isStretched
        accessibilityLabel={t('diary.volumePresets')}
        options={VOLUME_PRESETS_ML[scale][kind].map(presetMl => ({
          value: presetMl,
          label: format.number(presetMl),
          accessibilityLabel: format.volume(presetMl),
        }))}
        value={volumeMl}
        onChange={selectPreset}
      />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
