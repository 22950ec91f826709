import type { ActiveInfusion } from './activeInfusion';
import type { CollectionPeriod } from './collectionPeriod';
import type { AgendaEvent, EventOutcome } from './event';
import type { IntakeOutput } from './intakeOutput';
import type { NutritionEntry } from './nutritionEntry';
import type { Parameter, ParameterValue } from './parameter';
import type { Photo } from './photo';
import type { Prescription } from './prescription';
import type { Profile } from './profile';
import type { QolEntry } from './qolEntry';

/** Everything that the user recorded. */
export type DiaryRecords = {
  profile: Profile;
  prescriptions: Prescription[];
  nutritionEntries: NutritionEntry[];
  activeInfusions: ActiveInfusion[];
  intakeOutputs: IntakeOutput[];
  qolEntries: QolEntry[];
  parameters: Parameter[];
  parameterValues: ParameterValue[];
  events: AgendaEvent[];
  eventOutcomes: EventOutcome[];
  collectionPeriods: CollectionPeriod[];
  photos: Photo[];
};
