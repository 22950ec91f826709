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

export type EmergencySectionKey =
  | 'teamPhone'
  | 'teamInstructions'
  | 'allergies'
  | 'diagnosis'
  | 'bowelAnatomy'
  | 'lineAndTube'
  | 'prescriptions';

/** The card's content, shared by its screen and its PDF. */
export type EmergencyCardText = {
  name: string;
  patientLines: string[];
  /** `text` is null when the user has not filled the section in. */
  sections: { key: EmergencySectionKey; title: string; text: string | null }[];
};

function formatPrescription(
  prescription: Prescription,
  localization: Localization,
): string {
  const { t, format } = localization;
  return joinDetails([
    `${prescription.product} (${t(`common.categoriesShort.${prescription.type}`)})`,
    t('care.emergency.dailyVolume', {
      volume: format.volume(prescription.volumeMl),
    }),
    formatPrescriptionDoses(prescription, localization),
    formatPrescriptionDays(prescription, localization),
    formatPrescriptionHours(prescription, localization),
  ]);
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
  const { profile, activePrescriptions } = card;
  const prescriptionLines = activePrescriptions.map(prescription =>
    formatPrescription(prescription, localization),
  );
  const texts: [EmergencySectionKey, string | null][] = [
    ['teamPhone', profile.teamPhone],
    ['allergies', profile.allergies],
    ['teamInstructions', profile.teamInstructions],
    ['diagnosis', profile.diagnosis],
    ['bowelAnatomy', profile.bowelAnatomy],
    ['lineAndTube', profile.lineAndTube],
    ['prescriptions', prescriptionLines.join('\n')],
  ];
  return {
    name: profile.alias,
    patientLines: listPatientLines(card, localization),
    sections: texts.map(([key, text]) => ({
      key,
      title: localization.t(`care.emergency.${key}`),
      text: text || null,
    })),
  };
}
