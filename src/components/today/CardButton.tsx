import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { radii } from '../../constants/layout';
import type { ToneName } from '../../constants/theme';
import { useIconScale } from '../../hooks/useIconScale';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICON_SIZE = 22;

type Props = {
  tone: ToneName;
  accessibilityLabel: string;
  onPress(): void;
  icon?: IconName;
  label?: string;
  /** A second line, below `label` or `icon`. */
  caption?: string;
  /** Uses the tone's strong colour as the background, for a card's main action. */
  isFilled?: boolean;
};

/** A tinted button at the right edge of a `CategoryCard`. */
export function CardButton({
  tone,
  icon,
  label,
  caption,
  isFilled = false,
  ...touchableProps
}: Props): ReactElement {
  const { foreground, surface } = useTheme().tones[tone];
  const backgroundColor = isFilled ? foreground : surface;
  const contentTone = isFilled ? 'onPrimary' : tone;
  const iconSize = ICON_SIZE * useIconScale();
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor }]}>
      {icon && <Icon name={icon} size={iconSize} tone={contentTone} />}
      {!!label && (
        <AppText variant="labelBold" tone={contentTone} align="center">
          {label}
        </AppText>
      )}
      {!!caption && (
        <AppText variant="small" tone={contentTone} align="center">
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
