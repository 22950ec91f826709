import {
  getListStartDate,
  listCurrentOccurrences,
} from '../domain/agenda/agendaList';
import {
  computeEventChange,
  createEvent,
  type EventValues,
} from '../domain/agenda/eventChange';
import type {
  EventRecords,
  Occurrence,
  OccurrenceKey,
} from '../domain/agenda/occurrences';
import type { EventOutcome } from '../domain/entities/event';
import { createRangeFrom, type DateRange } from '../domain/time/localDate';
import { getDatePart } from '../domain/time/wallClock';
import { copyEventSnoozes } from '../notifications/snoozes';
import type { Connection } from '../storage/database';
import {
  findLastOutcomeTime,
  findOutcome,
  listOutcomesFrom,
} from '../storage/repositories/eventOutcome.repository';
import {
  findOccurrence,
  listLatestOccurrences,
  listOccurrences,
  loadEventRecords,
  replaceEventRecords,
} from '../storage/repositories/occurrence.repository';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

type Undo = () => Promise<void>;

type Replacement = { oldRecords: EventRecords; newRecords: EventRecords };

export type AgendaList = {
  /** What is still to do, earliest first. */
  current: Occurrence[];
  /** Done, skipped and missed occurrences that are not in `current`, latest first. */
  history: Occurrence[];
  hasMoreHistory: boolean;
};

export type AgendaService = {
  listOccurrences(range: DateRange): Promise<Occurrence[]>;
  findOccurrence(key: OccurrenceKey): Promise<Occurrence | null>;
  getAgendaList(historyLimit: number): Promise<AgendaList>;
  addEvent(id: string, values: EventValues): Promise<Undo>;
  /** Applies from the occurrence `key` onward, as does `deleteEvent`. */
  editEvent(key: OccurrenceKey, values: EventValues): Promise<Undo>;
  deleteEvent(key: OccurrenceKey): Promise<Undo>;
  /** A null `status` removes the outcome. */
  setOutcome(
    key: OccurrenceKey,
    status: EventOutcome['status'] | null,
  ): Promise<Undo>;
};

export function createAgendaService(
  { database, dependencies, getToday }: ServiceContext,
  reminders: RemindersService,
): AgendaService {
  const { getCurrentTime, generateId } = dependencies;

  async function loadAgendaList(
    connection: Connection,
    historyLimit: number,
  ): Promise<AgendaList> {
    const now = getCurrentTime();
    const today = getToday();
    const records = await loadEventRecords(
      connection,
      createRangeFrom(getListStartDate(today)),
    );
    const current = listCurrentOccurrences(records, now);
    // An occurrence can be done or skipped in advance.
    const lastOutcomeDate = getDatePart(
      (await findLastOutcomeTime(connection)) ?? today,
    );
    const history = await listLatestOccurrences(connection, {
      lastDate: lastOutcomeDate > today ? lastOutcomeDate : today,
      limit: historyLimit + 1,
      now,
      includesOccurrence: ({ event, at, status }) =>
        status !== 'planned' &&
        !current.some(other => other.event.id === event.id && other.at === at),
    });
    return {
      current,
      history: history.slice(0, historyLimit),
      hasMoreHistory: history.length > historyLimit,
    };
  }

  async function commitReplacement(
    prepareReplacement: (connection: Connection) => Promise<Replacement>,
  ): Promise<Undo> {
    const { oldRecords, newRecords } = await database.runTransaction(
      async connection => {
        const replacement = await prepareReplacement(connection);
        await replaceEventRecords(
          connection,
          replacement.oldRecords,
          replacement.newRecords,
        );
        return replacement;
      },
    );
    await reminders.reconcileReminders();

    return async () => {
      await database.runTransaction(connection =>
        replaceEventRecords(connection, newRecords, oldRecords),
      );
      await reminders.reconcileReminders();
    };
  }

  function changeEvent(
    key: OccurrenceKey,
    newValues: EventValues | null,
  ): Promise<Undo> {
    return commitReplacement(async connection => {
      const now = getCurrentTime();
      const occurrence = await findOccurrence(connection, key, now);
      if (!occurrence) {
        throw new Error(
          `Event ${key.eventId} has no occurrence at ${key.occurrenceAt}`,
        );
      }
      const { event } = occurrence;
      const outcomes = await listOutcomesFrom(connection, key);
      const { newEvent, ...newRecords } = computeEventChange({
        event,
        occurrenceAt: key.occurrenceAt,
        outcomes,
        newValues,
        today: getToday(),
        generateId,
      });
      if (newEvent) {
        await copyEventSnoozes(connection, event.id, newEvent, now);
      }
      return { oldRecords: { events: [event], outcomes }, newRecords };
    });
  }

  return {
    listOccurrences: range =>
      database.runQuery(connection =>
        listOccurrences(connection, range, getCurrentTime()),
      ),
    findOccurrence: key =>
      database.runQuery(connection =>
        findOccurrence(connection, key, getCurrentTime()),
      ),
    getAgendaList: database.bindQuery(loadAgendaList),

    async addEvent(id, values) {
      const undo = await commitReplacement(async () => ({
        oldRecords: { events: [], outcomes: [] },
        newRecords: { events: [createEvent(id, values)], outcomes: [] },
      }));
      await reminders.requestPermissionIfUndetermined();
      return undo;
    },

    async editEvent(key, values) {
      const undo = await changeEvent(key, values);
      await reminders.requestPermissionIfUndetermined();
      return undo;
    },

    deleteEvent: key => changeEvent(key, null),

    setOutcome: (key, status) =>
      commitReplacement(async connection => {
        const oldOutcome = await findOutcome(connection, key);
        return {
          oldRecords: { events: [], outcomes: oldOutcome ? [oldOutcome] : [] },
          newRecords: {
            events: [],
            outcomes: status ? [{ ...key, status }] : [],
          },
        };
      }),
  };
}
