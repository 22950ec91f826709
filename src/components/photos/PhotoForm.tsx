import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import { toDateTimeFields } from '../../domain/form/dateTimeFields';
import {
  createPhotoFormSchema,
  type PhotoFormValues,
} from '../../domain/photos/photoForm';
import { useAppForm } from '../../hooks/useAppForm';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles } from '../../hooks/useTheme';
import { FieldCard } from '../FieldCard';
import { DateTimeRow } from '../form/DateTimeRow';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ListCard } from '../ListCard';
import { CaptionSuggestions } from './CaptionSuggestions';
import { PhotoImage } from './PhotoImage';

type Props = {
  title: string;
  imagePath: string;
  initialValues: PhotoFormValues;
  secondaryAction?: ReactNode;
  onSave(values: PhotoFormValues): Promise<void>;
  /** Navigates after a save, in place of going back. */
  onLeave?(): void;
  onImageError?(): void;
  /** Shown below the fields. */
  children?: ReactNode;
};

export function PhotoForm({
  title,
  imagePath,
  initialValues: { caption, takenAt },
  secondaryAction,
  onSave,
  onLeave,
  onImageError,
  children,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { getCurrentTime } = useDependencies();
  const styles = useStyles();
  const form = useAppForm({
    schema: createPhotoFormSchema(takenAt, getCurrentTime),
    defaultValues: {
      caption: caption ?? '',
      ...toDateTimeFields(takenAt),
    },
    async onSave(values) {
      await onSave(values);
      return { message: t('photos.form.saved') };
    },
    onLeave,
  });
  const { control } = form;
  const hasCaption = useWatch({ control, name: 'caption' }) !== '';

  return (
    <FormScreen title={title} form={form} secondaryAction={secondaryAction}>
      <View style={styles.preview}>
        <PhotoImage
          variant="preview"
          path={imagePath}
          accessibilityLabel={t('photos.photo')}
          onError={onImageError}
        />
      </View>
      <FieldCard icon="text" title={t('photos.form.caption')}>
        <TextField
          control={control}
          name="caption"
          label={t('photos.form.caption')}
          isLabelHidden
          placeholder={t('common.optional')}
        />
        {!hasCaption && (
          <CaptionSuggestions
            onSelect={text => form.changeValue('caption', text)}
          />
        )}
      </FieldCard>
      <ListCard>
        <DateTimeRow
          control={control}
          dateName="date"
          timeName="time"
          storedAt={takenAt}
        />
      </ListCard>
      {children}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    aspectRatio: 8 / 7,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
}));
