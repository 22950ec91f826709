import { useState, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { FormSubmission } from '../../hooks/useAppForm';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DeleteButton } from '../DeleteButton';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { FormScrollView } from './FormScrollView';

type Props = {
  title?: string;
  form: FormSubmission;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** Shown above the buttons, in place of the default banner for a failed save. */
  status?: ReactNode;
  /** A button to the left of Save. */
  secondaryAction?: ReactNode;
  /** Adds a Delete button to the header. */
  onDelete?(): void;
  /** Replaces the whole header. */
  header?: ReactNode;
  /** A new key scrolls back to the top, for a form with several steps. */
  contentKey?: string;
  children: ReactNode;
};

export function FormScreen({
  title = '',
  contentKey,
  form,
  saveLabel,
  status,
  secondaryAction,
  onDelete,
  header,
  children,
}: Props): ReactElement {
  const { t } = useLocalization();
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  const deleteButton = onDelete && <DeleteButton onPress={onDelete} />;
  const failureBanner = form.hasSaveFailed && (
    <Banner variant="danger" title={t('common.errors.saveFailed')} />
  );
  // The footer moves up with the keyboard, where a banner could cover the focused field.
  const footer = (
    <>
      {!isKeyboardVisible && (status ?? failureBanner)}
      <ButtonRow>
        {secondaryAction}
        <Button
          label={saveLabel ?? t('common.save')}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={header ?? <StackHeader title={title} action={deleteButton} />}
      footer={footer}
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      isScrollable={false}
    >
      <FormScrollView
        key={contentKey}
        submitCount={form.submitCount}
        footerHeight={footerHeight}
      >
        {children}
      </FormScrollView>
    </Screen>
  );
}
