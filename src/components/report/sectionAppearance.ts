import {
  type Appearance,
  CATEGORY_APPEARANCE,
  PARAMETER_APPEARANCE,
} from '../../constants/appearance';
import type { ReportSection } from '../../domain/entities/report';

export const SECTION_APPEARANCE: Record<ReportSection, Appearance> = {
  nutrition: CATEGORY_APPEARANCE.PN,
  fluids: CATEGORY_APPEARANCE.drink,
  qol: CATEGORY_APPEARANCE.qol,
  parameters: PARAMETER_APPEARANCE,
  outOfRange: { icon: 'alert-circle-outline', tone: 'danger' },
  treatments: { icon: 'medical-bag', tone: 'primary' },
  notes: { icon: 'note-text-outline', tone: 'amber' },
  photos: { icon: 'image-multiple-outline', tone: 'blue' },
};
