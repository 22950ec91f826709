import { z } from 'zod';

/** The record that a notification refers to. `app` only opens the app. */
export const reminderTargetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('occurrence'),
    eventId: z.string(),
    occurrenceAt: z.string(),
  }),
  z.object({
    kind: z.literal('prescription'),
    prescriptionId: z.string(),
    date: z.string(),
  }),
  z.object({ kind: z.literal('infusion'), infusionId: z.string() }),
  z.object({ kind: z.literal('collection'), collectionId: z.string() }),
  z.object({ kind: z.literal('app') }),
]);

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
