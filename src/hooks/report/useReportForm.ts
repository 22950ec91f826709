import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  createReportFormSchema,
  getDefaultReportFormValues,
  type ReferenceDates,
  type ReportFormValues,
  resolveReportRange,
} from '../../domain/report/reportForm';
import type { ReportOptions } from '../../domain/report/reportOptions';
import type { DateRange } from '../../domain/time/localDate';
import { type AppForm, useAppForm } from '../useAppForm';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

type ReportFormState = {
  form: AppForm<ReportFormValues, ReportOptions>;
  /** The selected range, which may be invalid. */
  range: DateRange;
  progress: number;
  onQuestionsChange(text: string): void;
};

/** Submitting the form creates the PDF, then opens it for sharing. */
export function useReportForm(referenceDates: ReferenceDates): ReportFormState {
  const { t } = useLocalization();
  const { reports } = useServices();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(0);
  const [hasUnsavedQuestions, setHasUnsavedQuestions] = useState(false);

  const form = useAppForm({
    schema: createReportFormSchema(referenceDates),
    defaultValues: getDefaultReportFormValues(referenceDates.today),
    staysOpen: true,
    confirmsDiscard: hasUnsavedQuestions,
    async onSave(options) {
      setProgress(0);
      const report = await reports.createReport(options, setProgress);
      setHasUnsavedQuestions(false);
      // The user may have left during the conversion.
      if (navigation.isFocused()) {
        navigation.navigate('ReportDetail', report);
      }
      return { message: t('report.created') };
    },
  });
  const [period, from, to] = useWatch({
    control: form.control,
    name: ['period', 'from', 'to'],
  });

  return {
    form,
    range: resolveReportRange({ period, from, to }, referenceDates),
    progress,
    onQuestionsChange: text => setHasUnsavedQuestions(text.trim() !== ''),
  };
}
