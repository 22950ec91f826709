import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../constants/layout';
import { AppLockedContext } from '../context/AppLockedContext';
import { useDependencies } from '../hooks/useDependencies';
import { createThemedStyles } from '../hooks/useTheme';
import { SheetPanel } from './SheetPanel';

/** Closes the sheet and runs `followUp` once it is hidden. Until then iOS cannot present a picker or another modal. */
type CloseAndRun = (followUp: () => void) => void;

type Props = {
  isVisible: boolean;
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** Must set `isVisible` to false. */
  onClose(): void;
  /** Called after the closing animation. */
  onHidden?(): void;
  /** Stays on screen while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode | ((closeAndRun: CloseAndRun) => ReactNode);
};

export function Sheet({
  isVisible,
  title,
  isTitleHidden = false,
  onClose,
  onHidden,
  footer,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { system } = useDependencies();
  const isAppLocked = useContext(AppLockedContext);
  const isIos = Platform.OS === 'ios';
  const followUpRef = useRef<() => void>(undefined);
  // react-native-modal replaces a duration of 0 with 1000 ms.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_DURATION_MS;

  function closeAndRun(followUp: () => void): void {
    followUpRef.current = followUp;
    onClose();
  }

  function handleModalHide(): void {
    const followUp = followUpRef.current;
    followUpRef.current = undefined;
    onHidden?.();
    followUp?.();
  }

  // A closing sheet stays mounted, because its callbacks run only at the end of the animation.
  if (isAppLocked && isVisible) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      // The default backdrop reads `element.ref`, which React 19 removed.
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.48}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      statusBarTranslucent
      onBackButtonPress={onClose}
      onModalWillShow={() => Keyboard.dismiss()}
      // A screen reader starts on the backdrop's Close button, which does not say what opened.
      onModalShow={() => system.announceMessage(title)}
      // On iOS, `onModalHide` precedes the native dismissal, until which no other modal can be presented.
      onModalHide={isIos ? undefined : handleModalHide}
      onDismiss={isIos ? handleModalHide : undefined}
      style={styles.modal}
    >
      {!isAppLocked && (
        <SheetPanel
          title={isTitleHidden ? undefined : title}
          footer={footer}
          onClose={onClose}
        >
          {typeof children === 'function' ? children(closeAndRun) : children}
        </SheetPanel>
      )}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
