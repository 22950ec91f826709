import { REPORT_SECTIONS, type ReportSection } from '../entities/report';
import type { ReportData } from './reportData';

/** Returns the sections that have an observation. Prescriptions and events are not observations. */
export function listObservedSections({
  period: { days },
  parameterSeries,
  photos,
}: ReportData): ReportSection[] {
  const isObserved: Partial<Record<ReportSection, boolean>> = {
    nutrition: days.some(day => day.nutritionEntries.length > 0),
    fluids: days.some(day => day.subtotals.length > 0),
    qol: days.some(day => day.qolEntry !== null),
    parameters: parameterSeries.length > 0,
    photos: photos.length > 0,
  };
  return REPORT_SECTIONS.filter(section => isObserved[section]);
}
