import type { IconName } from '../constants/appearance';

export type OptionValue = string | number | null;

export type Option<Value extends OptionValue> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

/** The props of a control that selects one of several options. */
export type SingleChoiceProps<Value extends OptionValue> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: Value): void;
};
