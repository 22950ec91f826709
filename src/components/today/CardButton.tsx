import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { radii } from '../../constants/layout';
import type { ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  tone: ToneName;
  accessibilityLabel: string;
  onPress(): void;
  icon?: IconName;
  label?: string;
  /** A second line, below `label` or `icon`. */
  caption?: string;
};

/** A tinted button at the right edge of a `CategoryCard`. */
export function CardButton({
  tone,
  icon,
  label,
  caption,
  ...touchableProps
}: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} />}
      {!!label && (
        <AppText variant="labelBold" tone={tone} align="center">
          {label}
        </AppText>
      )}
      {!!caption && (
        <AppText variant="small" tone={tone} align="center">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 58,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.button,
  },
});
