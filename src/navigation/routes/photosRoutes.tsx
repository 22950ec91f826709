import { CameraScreen } from '../../screens/photos/CameraScreen';
import { EditPhotoScreen } from '../../screens/photos/EditPhotoScreen';
import { NewPhotoScreen } from '../../screens/photos/NewPhotoScreen';
import { PhotoComparisonScreen } from '../../screens/photos/PhotoComparisonScreen';
import { PhotoSelectionScreen } from '../../screens/photos/PhotoSelectionScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { RootStack } from '../RootStack';

/** From iOS 26 a swipe anywhere goes back, which conflicts with panning a zoomed photo. */
const ZOOMABLE_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** None of these is a modal, because the iOS app-switcher blur does not cover native modals. */
export const photosRoutes = (
  <>
    <RootStack.Screen name="Camera" getComponent={() => CameraScreen} />
    <RootStack.Screen name="NewPhoto" getComponent={() => NewPhotoScreen} />
    <RootStack.Screen name="EditPhoto" getComponent={() => EditPhotoScreen} />
    <RootStack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={ZOOMABLE_SCREEN_OPTIONS}
    />
    <RootStack.Screen
      name="PhotoSelection"
      getComponent={() => PhotoSelectionScreen}
    />
    <RootStack.Screen
      name="PhotoComparison"
      getComponent={() => PhotoComparisonScreen}
      options={ZOOMABLE_SCREEN_OPTIONS}
    />
  </>
);
