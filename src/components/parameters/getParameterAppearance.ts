import {
  type Appearance,
  PARAMETER_APPEARANCE,
  PRESET_ICONS,
} from '../../constants/appearance';
import type { ParameterPresetKey } from '../../domain/entities/parameter';

export function getParameterAppearance(
  presetKey: ParameterPresetKey | null,
): Appearance {
  return {
    tone: PARAMETER_APPEARANCE.tone,
    icon: presetKey === null ? 'ruler' : PRESET_ICONS[presetKey],
  };
}
