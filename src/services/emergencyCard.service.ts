import type { EmergencyCard } from '../domain/care/emergencyCard';
import { listPrescriptionsInPhase } from '../domain/prescriptions/prescriptionOverview';
import { renderEmergencyCard } from '../report/renderEmergencyCard';
import { listPrescriptions } from '../storage/repositories/prescription.repository';
import type { ExportFile } from '../types/files.type';
import type { PdfService } from './pdf.service';
import type { ProfileService } from './profile.service';
import type { ServiceContext } from './serviceContext';

export type EmergencyCardService = {
  findCard(): Promise<EmergencyCard | null>;
  exportPdf(card: EmergencyCard): Promise<ExportFile>;
};

export function createEmergencyCardService(
  { database, preferences, getToday }: ServiceContext,
  profileService: ProfileService,
  pdf: PdfService,
): EmergencyCardService {
  return {
    async findCard() {
      const profile = await profileService.findProfile();
      const weightKg = await profileService.findLatestWeightKg();
      const prescriptions = await database.runQuery(listPrescriptions);
      const activePrescriptions = listPrescriptionsInPhase(
        prescriptions,
        'active',
        getToday(),
      );
      return profile && { profile, weightKg, activePrescriptions };
    },

    exportPdf(card) {
      const localization = preferences.getLocalization();
      return pdf.exportHtml(
        renderEmergencyCard(
          card,
          localization,
          pdf.getPageFormat(),
          getToday(),
        ),
        `Steadyline-${localization.t('care.emergency.fileName')}.pdf`,
      );
    },
  };
}
