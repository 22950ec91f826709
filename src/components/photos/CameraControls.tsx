import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import type { CameraSession } from '../../hooks/photos/useCameraSession';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

type Props = {
  session: CameraSession;
  isCapturing: boolean;
  onCapture(): void;
  onImport(): void;
};

export function CameraControls({
  session,
  isCapturing,
  onCapture,
  onImport,
}: Props): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const isBackCamera = session.viewProps.position === 'back';

  return (
    <View style={styles.row}>
      <IconButton
        icon="image-plus-outline"
        accessibilityLabel={t('photos.importPhoto')}
        isDisabled={isCapturing}
        onPress={onImport}
      />
      <Touchable
        accessibilityLabel={t('photos.camera.shutter')}
        isDisabled={isCapturing || session.status !== 'running'}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <IconButton
        icon="camera-flip-outline"
        accessibilityLabel={t(
          isBackCamera ? 'photos.camera.useFront' : 'photos.camera.useBack',
        )}
        isDisabled={isCapturing || !session.canSwitchPosition}
        onPress={session.switchPosition}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  shutter: {
    width: 78,
    height: 78,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  shutterFill: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
