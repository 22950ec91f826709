import type { LocalDate } from '../../domain/time/localDate';
import type { WallClockTime } from '../../domain/time/wallClock';

export type AgendaParamList = {
  EventForm: {
    eventId?: string;
    occurrenceAt?: WallClockTime;
    date?: LocalDate;
  };
  Occurrence: { eventId: string; occurrenceAt: WallClockTime };
  ReminderSettings: undefined;
};
