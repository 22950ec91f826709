import { listObservedSections } from '../domain/report/observedSections';
import { html } from './document/html';
import type { Section } from './layout/block.type';
import type { ReportContext } from './reportContext';
import { createAveragesSection } from './sections/averages';
import { createBalanceTrendSection } from './sections/balanceTrend';
import { createCollectionSections } from './sections/collections';
import { createDailyFluidsSection } from './sections/dailyFluids';
import { createDailyNutritionSection } from './sections/dailyNutrition';
import { createExceptionSections } from './sections/exceptions';
import {
  createBristolSection,
  createDrinksByTypeSection,
} from './sections/fluidBreakdowns';
import { createKeyFigures } from './sections/keyFigures';
import {
  createDiagnosisSection,
  createDoctorNotesSection,
  createNotesSection,
  createQuestionsSection,
} from './sections/notes';
import { createParameterSections } from './sections/parameters';
import { createPhotoAppendix } from './sections/photoAppendix';
import { createPrescriptionSections } from './sections/prescriptions';
import { createProfileHeader } from './sections/profileHeader';
import { createQolSection } from './sections/qualityOfLife';
import { createTreatmentsSection } from './sections/treatments';
import { createTrendOverview } from './sections/trendOverview';

/** False stands for a section that is switched off. */
type SectionList = (Section | Section[] | false)[];

const NOTICE_HEIGHT_PX = 150;

function includesDoneTreatment({
  includesSection,
  occurrences,
}: ReportContext): boolean {
  return (
    includesSection('treatments') &&
    occurrences.some(
      ({ event, status }) => event.kind === 'treatment' && status === 'done',
    )
  );
}

function listEmptyReportSections(
  context: ReportContext,
  explanation: string,
): SectionList {
  const { t } = context;
  const content = html`<div
    class="notice"
    style="height: ${NOTICE_HEIGHT_PX}px"
  >
    <strong>${t('report.pdf.noData')}</strong>
    <p class="muted">${explanation}</p>
  </div>`;
  return [
    createProfileHeader(context),
    { contents: [{ heightPx: NOTICE_HEIGHT_PX, content }] },
    createQuestionsSection(context),
    includesDoneTreatment(context) && createTreatmentsSection(context),
  ];
}

function listFullReportSections(context: ReportContext): SectionList {
  const { includesSection } = context;
  const exceptions = createExceptionSections(context);
  const prescriptions = createPrescriptionSections(context);
  const summary = [
    createProfileHeader(context),
    createKeyFigures(context),
    includesSection('outOfRange') && exceptions.summary,
    includesSection('nutrition') && [
      prescriptions.current,
      prescriptions.upcoming,
    ],
    createAveragesSection(context),
    createQuestionsSection(context),
    createTrendOverview(context),
  ];
  const details = [
    includesSection('fluids') && createCollectionSections(context),
    includesSection('nutrition') && [
      prescriptions.ended,
      createDailyNutritionSection(context),
    ],
    includesSection('fluids') && [
      createBalanceTrendSection(context),
      createDailyFluidsSection(context),
      createDrinksByTypeSection(context),
      createBristolSection(context),
    ],
    includesSection('qol') && createQolSection(context),
    includesSection('parameters') && createParameterSections(context),
    includesSection('outOfRange') && exceptions.all,
    includesSection('treatments') && createTreatmentsSection(context),
    includesSection('notes') && [
      createNotesSection(context),
      createDoctorNotesSection(context),
    ],
    createDiagnosisSection(context),
    includesSection('photos') && createPhotoAppendix(context),
  ];
  return [...summary, ...details];
}

/** Returns the report's sections in print order. */
export function listReportSections(context: ReportContext): Section[] {
  const { t, includesSection } = context;
  const observedSections = listObservedSections(context);
  const hasObservations = observedSections.length > 0;
  const hasContent =
    observedSections.some(includesSection) ||
    (hasObservations && includesDoneTreatment(context));
  const sections = hasContent
    ? listFullReportSections(context)
    : listEmptyReportSections(
        context,
        t(
          hasObservations
            ? 'report.pdf.noDataInSections'
            : 'report.pdf.noDataInPeriod',
        ),
      );
  return sections.flatMap(section => section || []);
}
