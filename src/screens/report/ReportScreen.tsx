import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldCard } from '../../components/FieldCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/QueryScreen';
import { CreationProgress } from '../../components/report/CreationProgress';
import { PastReports } from '../../components/report/PastReports';
import { PeriodCard } from '../../components/report/PeriodCard';
import { SectionSwitches } from '../../components/report/SectionSwitches';
import type { Report } from '../../domain/entities/report';
import { findRangeError } from '../../domain/report/reportOptions';
import type { LocalDate } from '../../domain/time/localDate';
import { useReportForm } from '../../hooks/report/useReportForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useServiceQuery } from '../../hooks/useServiceQuery';

type Props = { lastAppointmentDate: LocalDate | null; pastReports: Report[] };

export function ReportScreen(): ReactElement {
  const { t } = useLocalization();
  const query = useServiceQuery(['reportScreen'], async ({ reports }) => ({
    lastAppointmentDate: await reports.findLastAppointmentDate(),
    pastReports: await reports.listReports(),
  }));
  return (
    <QueryScreen title={t('common.report')} query={query}>
      {data => <ReportForm {...data} />}
    </QueryScreen>
  );
}

function ReportForm({ lastAppointmentDate, pastReports }: Props): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const { form, range, progress, onQuestionsChange } = useReportForm({
    today,
    lastAppointmentDate,
  });
  const isRangeValid = findRangeError(range, today) === null;
  const { data: overview } = useServiceQuery(
    ['reportRangeOverview', range],
    ({ reports }) => reports.getRangeOverview(range),
    { isEnabled: isRangeValid, keepsPreviousData: true },
  );

  return (
    <FormScreen
      title={t('common.report')}
      form={form}
      saveLabel={t(form.hasSaveFailed ? 'common.retry' : 'report.createPdf')}
      status={
        <>
          {form.isSaving && <CreationProgress fraction={progress} />}
          {form.hasSaveFailed && (
            <Banner
              variant="danger"
              title={t('report.errors.createTitle')}
              message={t('report.errors.createMessage')}
            />
          )}
        </>
      }
      secondaryAction={
        <Button
          label={t('report.csv.export')}
          variant="secondary"
          isDisabled={!isRangeValid || form.isSaving}
          onPress={() => navigation.navigate('CsvExport', range)}
        />
      }
    >
      <PeriodCard
        control={form.control}
        range={range}
        today={today}
        lastAppointmentDate={lastAppointmentDate}
        recordedDayCount={overview?.recordedDayCount}
      />
      <SectionSwitches
        control={form.control}
        photoCount={overview?.photoCount}
      />
      <FieldCard icon="comment-question-outline" title={t('report.questions')}>
        <TextField
          control={form.control}
          name="questions"
          label={t('report.questions')}
          isLabelHidden
          multiline
          hint={t('report.questionsHint')}
          onValueChange={onQuestionsChange}
        />
      </FieldCard>
      <PastReports
        reports={pastReports}
        onOpen={report => navigation.navigate('ReportDetail', report)}
      />
    </FormScreen>
  );
}
