import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhotoForm } from '../../components/photos/PhotoForm';
import { toTimestamp } from '../../domain/time/timestamp';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../types/navigation.type';

export function NewPhotoScreen({
  navigation,
  route,
}: RootScreenProps<'NewPhoto'>): ReactElement {
  const { sourcePath, source } = route.params;
  const { t } = useLocalization();
  const { generateId, getCurrentTime } = useDependencies();
  const { photos } = useServices();
  const showToast = useToast();
  const [id] = useState(generateId);
  const [takenAt] = useState(() => toTimestamp(getCurrentTime()));

  useEffect(
    () => () => void photos.deleteTemporaryFile(sourcePath),
    [photos, sourcePath],
  );

  function rejectUnreadableFile(): void {
    showToast({ message: t('photos.form.unreadableFile'), isError: true });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const retakeButton = source === 'camera' && (
    <Button
      variant="secondary"
      label={t('photos.form.retake')}
      onPress={() => navigation.popTo('Camera')}
    />
  );

  return (
    <PhotoForm
      title={t('photos.form.newTitle')}
      imagePath={sourcePath}
      initialValues={{ caption: null, takenAt }}
      secondaryAction={retakeButton}
      onSave={values => photos.addPhoto(sourcePath, { id, ...values })}
      onLeave={() => navigation.popTo('Tabs', { screen: 'Photos' })}
      onImageError={rejectUnreadableFile}
    >
      {source === 'gallery' && (
        <AppText variant="caption" tone="muted">
          {t('photos.form.importNote')}
        </AppText>
      )}
    </PhotoForm>
  );
}
