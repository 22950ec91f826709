import type { EmergencyCard } from '../../domain/care/emergencyCard';
import type { Prescription } from '../../domain/entities/prescription';
import { listNutritionTypesInUse } from '../../domain/profile/profileForm';
import { joinDetails } from '../../helpers/text.helper';
import type { Localization } from '../localization';
import {
  formatPrescriptionDays,
  formatPrescriptionDoses,
  formatPrescriptionHours,
} from './prescriptionText';

const PROFILE_SECTION_KEYS = [
  'teamPhone',
  'allergies',
  'teamInstructions',
  'diagnosis',
  'bowelAnatomy',
  'lineAndTube',
] as const;

export type EmergencySectionKey =
  (typeof PROFILE_SECTION_KEYS)[number] | 'prescriptions';

type SectionItem = { name: string; details: string };

export type EmergencySection = {
  key: EmergencySectionKey;
  title: string;
  /** Null when the user has not filled the section in. */
  text: string | null;
  /** The lines of `text`, for a section that is a list. */
  items?: SectionItem[];
};

/** The card's content, shared by its screen and its PDF. */
export type EmergencyCardText = {
  name: string;
  patientLines: string[];
  sections: EmergencySection[];
};

function describePrescription(
  prescription: Prescription,
  localization: Localization,
): SectionItem {
  const { t, format } = localization;
  return {
    name: `${prescription.product} (${t(`common.categoriesShort.${prescription.type}`)})`,
    details: joinDetails([
      t('care.emergency.dailyVolume', {
        volume: format.volume(prescription.volumeMl),
      }),
      formatPrescriptionDoses(prescription, localization),
      formatPrescriptionDays(prescription, localization),
      formatPrescriptionHours(prescription, localization),
    ]),
  };
}

function listPatientLines(
  { profile, weightKg }: EmergencyCard,
  { t, format }: Localization,
): string[] {
  const body = joinDetails([
    profile.birthDate &&
      t('care.emergency.born', {
        date: format.dateWithYear(profile.birthDate),
      }),
    weightKg !== null && format.quantity(weightKg, 'kg'),
  ]);
  const nutritionLines = listNutritionTypesInUse(profile).map(type =>
    t(`care.emergency.nutrition.${type}`),
  );
  return [body, ...nutritionLines].filter(line => line !== '');
}

export function describeEmergencyCard(
  card: EmergencyCard,
  localization: Localization,
): EmergencyCardText {
  const { t } = localization;
  const { profile, activePrescriptions } = card;
  const items = activePrescriptions.map(prescription =>
    describePrescription(prescription, localization),
  );
  const itemLines = items.map(({ name, details }) =>
    joinDetails([name, details]),
  );
  return {
    name: profile.alias,
    patientLines: listPatientLines(card, localization),
    sections: [
      ...PROFILE_SECTION_KEYS.map(key => ({
        key,
        title: t(`care.emergency.${key}`),
        text: profile[key] || null,
      })),
      {
        key: 'prescriptions',
        title: t('care.emergency.prescriptions'),
        text: itemLines.join('\n') || null,
        items,
      },
    ],
  };
}
