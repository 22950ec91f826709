import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { useInputStyles } from '../form/useInputStyles';

/** The digits are already twice the size of body text, and four of them must fit at 320 dp. */
const MAX_FONT_SCALE = 1.25;

type Props = {
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
};

/** The large, typeable number between the stepper's buttons. */
export function VolumeInput({
  value,
  isInvalid,
  onChangeText,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        styles.box,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      <TextInput
        aria-label={t('diary.volume')}
        accessibilityHint="mL"
        autoComplete="off"
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        keyboardType="number-pad"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectTextOnFocus
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, inputStyles.prominentInput, styles.input]}
      />
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[inputStyles.suffix, styles.unit]}
      >
        mL
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, maxWidth: 190 },
  input: {
    paddingLeft: 4,
    paddingRight: 36,
    textAlign: 'center',
  },
  // Lies over the input, so that a tap on the unit also focuses it.
  unit: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
