import { buildEvent } from '../../../test/builders';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { openDatabase } from '../database';
import { replaceAllRecords } from './diaryRecords.repository';
import { findLastAppointment } from './occurrence.repository';

const clinic = buildEvent({ kind: 'appointment', at: '2026-10-05T10:30' });

async function findLastAppointmentTime(events, eventOutcomes = []) {
  const database = await openDatabase(
    await createFakeDatabase().openSqlDriver(),
  );
  await database.runTransaction(connection =>
    replaceAllRecords(connection, { events, eventOutcomes }),
  );
  const appointment = await database.runQuery(connection =>
    findLastAppointment(connection, '2027-02-10', '2026-02-10'),
  );
  return appointment?.at ?? null;
}

describe('findLastAppointment', () => {
  it.each([
    ['a treatment', { kind: 'treatment' }],
    ['a delivery', { suggestionKey: 'delivery' }],
    ['a blood test', { suggestionKey: 'bloodTest' }],
    ['an appointment today', { at: '2027-02-10T08:00' }],
  ])('ignores %s', async (_, overrides) => {
    const laterEvent = buildEvent({
      kind: 'appointment',
      at: '2027-02-01T09:00',
      ...overrides,
    });

    expect(await findLastAppointmentTime([clinic, laterEvent])).toBe(
      '2026-10-05T10:30',
    );
  });

  it('returns the latest occurrence of a series', async () => {
    expect(
      await findLastAppointmentTime([{ ...clinic, repeat: 'weekly' }]),
    ).toBe('2027-02-08T10:30');
  });

  it('includes an appointment on firstDate', async () => {
    expect(
      await findLastAppointmentTime([{ ...clinic, at: '2026-02-10T00:00' }]),
    ).toBe('2026-02-10T00:00');
  });

  it('ignores an appointment before firstDate', async () => {
    expect(
      await findLastAppointmentTime([{ ...clinic, at: '2026-02-09T23:59' }]),
    ).toBeNull();
  });

  it('ignores a skipped appointment', async () => {
    const outcome = {
      eventId: clinic.id,
      occurrenceAt: clinic.at,
      status: 'skipped',
    };

    expect(await findLastAppointmentTime([clinic], [outcome])).toBeNull();
  });
});
