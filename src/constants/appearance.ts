import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Category } from '../domain/entities/category';
import type { ParameterPresetKey } from '../domain/entities/parameter';
import type { ToneName } from './theme';

export type IconName = MaterialDesignIconsIconName;

/** Spreads into the props of `IconBadge`, `ListRow`, `SwitchRow` and `OptionCard`. */
export type Appearance = { icon: IconName; tone: ToneName };

export const CATEGORY_APPEARANCE: Record<Category, Appearance> = {
  PN: { icon: 'iv-bag', tone: 'primary' },
  EN: { icon: 'stomach', tone: 'teal' },
  IV: { icon: 'water-plus-outline', tone: 'primary' },
  drink: { icon: 'cup-water', tone: 'blue' },
  urine: { icon: 'water', tone: 'amber' },
  stool: { icon: 'toilet', tone: 'orange' },
  vomit: { icon: 'pail-outline', tone: 'neutral' },
  nappy: { icon: 'diaper-outline', tone: 'amber' },
  qol: { icon: 'emoticon-happy-outline', tone: 'violet' },
};

export const PARAMETER_APPEARANCE: Appearance = {
  icon: 'thermometer',
  tone: 'teal',
};

export const PRESET_ICONS: Record<ParameterPresetKey, IconName> = {
  weight: 'scale-bathroom',
  temperature: 'thermometer',
  bloodGlucose: 'diabetes',
  heartRate: 'heart-pulse',
};
