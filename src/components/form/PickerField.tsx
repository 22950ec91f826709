import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, spacing } from '../../constants/layout';
import { joinWithCommas } from '../../helpers/text.helper';
import { useField } from '../../hooks/useField';
import { useLocalization } from '../../hooks/useLocalization';
import type { FieldBinding } from '../../types/field.type';
import { AppText } from '../AppText';
import { DateTimePicker, type DateLimits } from '../DateTimePicker';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

export type PickerFieldOptions<
  Input extends FieldValues,
  Output,
> = FieldBinding<Input, Output> &
  FieldLabelProps & {
    /** Adds a button that sets the value to the empty string. */
    isClearable?: boolean;
    /** Shown for an empty value. Defaults to "Not set". */
    placeholder?: string;
    /** Shown after the value, such as "next day". */
    suffix?: string;
    onValueChange?(value: string): void;
  };

type Props<Input extends FieldValues, Output> = PickerFieldOptions<
  Input,
  Output
> &
  DateLimits & { mode: 'date' | 'time'; formatValue(value: string): string };

/** The common part of `DateField` and `TimeField`. */
export function PickerField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactElement {
  const { t } = useLocalization();
  const inputStyles = useInputStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { value, error, changeValue } = useField(props, props.onValueChange);
  const { mode, label, suffix, placeholder = t('common.form.notSet') } = props;
  const text = value ? props.formatValue(value) : placeholder;
  const canClear = !!props.isClearable && !!value;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={props.isLabelHidden}
      hint={props.hint}
      error={error}
    >
      <View style={[inputStyles.box, !!error && inputStyles.invalidBox]}>
        <Touchable
          accessibilityLabel={joinWithCommas([label, text, suffix])}
          onPress={() => setIsPickerVisible(true)}
          style={[styles.target, canClear && styles.targetBesideClear]}
        >
          <View style={styles.texts}>
            <AppText
              variant={value ? 'value' : 'body'}
              tone={value ? 'default' : 'muted'}
            >
              {text}
            </AppText>
            {!!suffix && (
              <AppText variant="captionStrong" tone="muted">
                {suffix}
              </AppText>
            )}
          </View>
          {!canClear && !suffix && (
            <Icon
              name={
                mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'
              }
              tone="muted"
            />
          )}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            accessibilityLabel={t('common.form.clear', { label })}
            onPress={() => changeValue('')}
          />
        )}
        <DateTimePicker
          isVisible={isPickerVisible}
          mode={mode}
          label={label}
          value={value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onChange={changeValue}
          onClose={() => setIsPickerVisible(false)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 4,
  },
  targetBesideClear: { paddingRight: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
