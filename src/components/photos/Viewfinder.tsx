import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { Badge } from '../Badge';

type Props = { children: ReactNode };

/** The frame around the camera's preview. */
export function Viewfinder({ children }: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.preview}>{children}</View>
      <Badge icon="lock-outline" label={t('photos.camera.privacyNote')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  preview: {
    width: '100%',
    flexShrink: 1,
    // The sensor's ratio, so that the preview shows what the photo will hold.
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.backdrop,
  },
}));
