import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/layout';
import { FieldErrorViewsContext } from '../../context/FieldErrorViewsContext';
import { useDependencies } from '../../hooks/useDependencies';
import { screenStyles } from '../Screen';

/** Lets a collapsed section that holds an error expand before it is measured. */
const LAYOUT_DELAY_MS = 100;
/** Room above an error for its field and label. */
const ERROR_TOP_INSET = 180;

type Props = { submitCount: number; footerHeight: number; children: ReactNode };

type MeasuredError = { top: number; message: string };

async function findTopmostError(
  errorViews: Map<View, string>,
  contentView: View,
): Promise<MeasuredError | undefined> {
  const errors = await Promise.all(
    Array.from(
      errorViews,
      ([view, message]) =>
        new Promise<MeasuredError>(resolve =>
          view.measureLayout(contentView, (_left, top) =>
            resolve({ top, message }),
          ),
        ),
    ),
  );
  return errors.sort((left, right) => left.top - right.top)[0];
}

/** Keeps the focused field above the keyboard and footer, and reveals the first error after each submit. */
export function FormScrollView({
  submitCount,
  footerHeight,
  children,
}: Props): ReactElement {
  const { system } = useDependencies();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const [errorViews] = useState(() => new Map<View, string>());

  useEffect(() => {
    const timeoutId = setTimeout(async () => {
      const error =
        contentRef.current &&
        (await findTopmostError(errorViews, contentRef.current));
      if (error) {
        system.announceMessage(error.message);
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, error.top - ERROR_TOP_INSET),
          animated: !isMotionReduced,
        });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [submitCount, errorViews, isMotionReduced, system]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={screenStyles.content}>
        <FieldErrorViewsContext value={errorViews}>
          {children}
        </FieldErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
