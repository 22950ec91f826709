import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Photo } from '../../domain/entities/photo';
import {
  usePhotoZoom,
  type SwipeListener,
} from '../../hooks/photos/usePhotoZoom';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { formatPhotoLabel } from '../../i18n/text/photoText';
import { PhotoImage } from './PhotoImage';

type Props = { photo: Photo; onSwipe?: SwipeListener };

/** Fills its parent. A new `key` resets the zoom. */
export function ZoomablePhoto({ photo, onSwipe }: Props): ReactElement {
  const localization = useLocalization();
  const { storedFiles } = useServices();
  const { gesture, zoomStyle, measureViewport } = usePhotoZoom(photo, onSwipe);

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={measureViewport} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <PhotoImage
            variant="fullResolution"
            path={storedFiles.getAbsolutePath(photo.fileUri)}
            accessibilityLabel={formatPhotoLabel(photo, localization)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
