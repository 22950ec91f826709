import type { ReactElement } from 'react';
import { PARAMETER_APPEARANCE, PRESET_ICONS } from '../../constants/appearance';
import type { ParameterPresetKey } from '../../domain/entities/parameter';
import { toggleSelection } from '../../helpers/selection.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { OptionCard } from '../OptionCard';

const SETUP_PRESET_KEYS = ['weight', 'temperature', 'bloodGlucose'] as const;

type Props = {
  selectedKeys: ParameterPresetKey[];
  onChange(selectedKeys: ParameterPresetKey[]): void;
};

export function PresetCards({ selectedKeys, onChange }: Props): ReactElement[] {
  const { t } = useLocalization();
  return SETUP_PRESET_KEYS.map(key => (
    <OptionCard
      key={key}
      icon={PRESET_ICONS[key]}
      tone={PARAMETER_APPEARANCE.tone}
      title={t(`parameters.presets.${key}`)}
      subtitle={t(`onboarding.presetHints.${key}`)}
      isSelected={selectedKeys.includes(key)}
      onPress={() =>
        onChange(toggleSelection(SETUP_PRESET_KEYS, selectedKeys, key))
      }
    />
  ));
}
