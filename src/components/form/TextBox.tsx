import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

/** Five digits must fit beside a unit at 320 dp. */
const MAX_PROMINENT_FONT_SCALE = 1.5;

export type TextBoxOptions = FieldLabelProps &
  Omit<
    TextInputProps,
    'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
  > & {
    /** One or two words, because it cannot wrap. An example belongs in `hint`. */
    placeholder?: string;
    /** Shown at the right edge of the input. */
    unit?: string;
    /** Shown at the left edge of the input. */
    icon?: IconName;
    /** Uses large digits, for the one number that a form asks for. */
    isProminent?: boolean;
  };

type Props = TextBoxOptions & {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  ref?: Ref<TextInput>;
};

/** A text input that is not bound to a form, such as a search box. */
export function TextBox({
  label,
  isLabelHidden,
  hint,
  error,
  unit,
  icon,
  isProminent = false,
  ...inputProps
}: Props): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        {icon && (
          <View style={styles.prefix}>
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          autoComplete="off"
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={
            isProminent ? MAX_PROMINENT_FONT_SCALE : MAX_FONT_SCALE
          }
          placeholderTextColor={colors.placeholder}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.value === '' && styles.emptyInput,
            inputProps.multiline && styles.multilineInput,
            isProminent && styles.prominentInput,
          ]}
        />
        {!!unit && (
          <AppText
            variant={isProminent ? 'value' : 'captionStrong'}
            tone="muted"
            style={styles.suffix}
          >
            {unit}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}
