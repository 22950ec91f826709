import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldErrorViewsContext } from '../../context/FieldErrorViewsContext';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = {
  /** A translation key, a key of `validation`, or text that is already translated. */
  error: string | undefined;
};

export function FieldError({ error }: Props): ReactElement | null {
  const { t } = useLocalization();
  const errorViews = useContext(FieldErrorViewsContext);
  const viewRef = useRef<View>(null);
  const message =
    error && t([error, `validation.${error}`], { defaultValue: error });

  useEffect(() => {
    const view = viewRef.current;
    if (view && message) {
      errorViews?.set(view, message);
      return () => void errorViews?.delete(view);
    }
  }, [errorViews, message]);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} accessible role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} tone="danger" />
      <AppText variant="captionStrong" tone="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
