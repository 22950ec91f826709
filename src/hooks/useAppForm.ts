import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import type { z } from 'zod';
import { addChangedForm, removeChangedForm } from '../store/changedForms.slice';
import { useAction, type ActionResult } from './useAction';
import { useDependencies } from './useDependencies';
import { useDiscardGuard, type LeaveForm } from './useDiscardGuard';
import { useLocalization } from './useLocalization';

type Options<Input extends FieldValues, Output> = {
  /** Its error messages are translation keys. */
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Resolves to the toast ("Saved" by default), or to false to keep the form open. */
  onSave(values: Output): Promise<ActionResult>;
  /** Navigates after a save, in place of going back. */
  onLeave?(): void;
  /** Keeps the screen open after a save. */
  staysOpen?: boolean;
  /** Pass false when losing the changes costs the user nothing. */
  confirmsDiscard?: boolean;
};

/** What `FormScreen` needs from a form. */
export type FormSubmission = {
  submitForm(): void;
  submitCount: number;
  isSaving: boolean;
  hasSaveFailed: boolean;
};

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  FormSubmission & {
    /** Sets a field as the user would: it marks the form as changed and refreshes the field's error. */
    changeValue<Name extends FieldPath<Input>>(
      name: Name,
      value: FieldPathValue<Input, Name>,
    ): void;
    leaveForm: LeaveForm;
  };

function useChangedFormCount(isDirty: boolean): void {
  const dispatch = useDispatch();
  useEffect(() => {
    if (isDirty) {
      dispatch(addChangedForm());
      return () => void dispatch(removeChangedForm());
    }
  }, [isDirty, dispatch]);
}

/** react-hook-form revalidates only the changed field, but changing a date can also correct its time. */
function useErrorRefresh<Input extends FieldValues, Output>({
  formState: { errors },
  watch,
  trigger,
}: UseFormReturn<Input, unknown, Output>): void {
  useEffect(() => {
    const subscription = watch(() => {
      const invalidNames = Object.keys(errors) as FieldPath<Input>[];
      if (invalidNames.length > 0) {
        void trigger(invalidNames);
      }
    });
    return subscription.unsubscribe;
  }, [errors, watch, trigger]);
}

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
  onLeave,
  staysOpen = false,
  confirmsDiscard = true,
}: Options<Input, Output>): AppForm<Input, Output> {
  const { t } = useLocalization();
  const { system } = useDependencies();
  const navigation = useNavigation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    // FormScreen scrolls to the first error, which also works for fields that cannot take focus.
    shouldFocusError: false,
  });
  const { isDirty, submitCount } = form.formState;
  const leaveForm = useDiscardGuard(confirmsDiscard && isDirty);
  useChangedFormCount(isDirty);
  useErrorRefresh(form);

  const saveAction = useAction(
    async (values: Output) => {
      const result = await onSave(values);
      if (result === false) {
        return false;
      }
      if (staysOpen) {
        form.reset(form.getValues());
      } else {
        leaveForm(onLeave);
      }
      return result ?? { message: t('common.saved') };
    },
    {
      onError() {
        setHasSaveFailed(true);
        system.announceMessage(t('common.errors.saveFailed'));
      },
    },
  );

  function submitForm(): void {
    // After a save, the button stays on screen until the transition ends.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      setHasSaveFailed(false);
      void form.handleSubmit(saveAction.run)();
    }
  }

  return {
    ...form,
    submitForm,
    submitCount,
    isSaving: saveAction.isRunning,
    hasSaveFailed,
    leaveForm,
    changeValue: (name, value) =>
      form.setValue(name, value, {
        shouldDirty: true,
        shouldValidate: submitCount > 0,
      }),
  };
}
