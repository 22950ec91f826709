import { z } from 'zod';
import type { Prescription } from '../entities/prescription';
import { type Profile, profileSchema } from '../entities/profile';
import { createTextField } from '../form/formFields';
import { parsePhoneNumber } from './phoneNumber';

export type EmergencyCard = {
  profile: Profile;
  weightKg: number | null;
  activePrescriptions: Prescription[];
};

const { shape } = profileSchema;

export const emergencyCardFormSchema = z.object({
  teamPhone: createTextField(shape.teamPhone).refine(
    text => text === null || parsePhoneNumber(text) !== null,
    'care.emergency.invalidPhone',
  ),
  teamInstructions: createTextField(shape.teamInstructions),
  allergies: createTextField(shape.allergies),
  diagnosis: createTextField(shape.diagnosis),
  bowelAnatomy: createTextField(shape.bowelAnatomy),
  lineAndTube: createTextField(shape.lineAndTube),
});
