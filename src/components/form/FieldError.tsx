import { useContext, type ReactElement } from 'react';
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
  if (!error) {
    return null;
  }
  const message = t([error, `validation.${error}`], { defaultValue: error });

  function registerView(view: View): () => void {
    errorViews?.set(view, message);
    return () => errorViews?.delete(view);
  }

  return (
    <View ref={registerView} accessible role="alert" style={styles.error}>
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
