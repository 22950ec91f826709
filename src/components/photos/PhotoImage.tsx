import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = {
  path: string;
  accessibilityLabel: string;
  /** A thumbnail is cropped to its parent. The other variants show the whole photo. */
  variant: 'thumbnail' | 'preview' | 'fullResolution';
  onError?(): void;
};

/** Fills its parent. */
export function PhotoImage({
  path,
  accessibilityLabel,
  variant,
  onError,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { PhotoView } = useDependencies().photoRenderer;
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const isThumbnail = variant === 'thumbnail';

  if (failedPath === path) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-broken-variant" tone="muted" size={36} />
        {!isThumbnail && (
          <AppText tone="muted" align="center">
            {t('photos.unreadable')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <PhotoView
      path={path}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      isFullResolution={variant === 'fullResolution'}
      accessibilityLabel={accessibilityLabel}
      style={styles.photo}
      onError={() => {
        setFailedPath(path);
        onError?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
