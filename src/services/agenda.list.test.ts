import { listStatuses } from '../../test/agenda/reminderDriver';
import { buildEvent } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-10T10:00:00+01:00';
const series = buildEvent({ at: '2027-02-01T20:00', repeat: 'daily' });

function buildOutcome(day, status = 'done') {
  return { eventId: series.id, occurrenceAt: `2027-02-${day}T20:00`, status };
}

async function loadList(records, historyLimit = 3) {
  const { services } = await createTestServices({ now, ...records });
  const { current, history, hasMoreHistory } =
    await services.agenda.getAgendaList(historyLimit);
  return {
    current: current.map(({ at }) => at),
    history: history.map(({ at }) => at),
    hasMoreHistory,
  };
}

it.each([
  ['2027-02-09T10:01', 'planned'],
  ['2027-02-09T10:00', 'missed'],
])('treats an event of %s as %s a day later at 10:00', async (at, status) => {
  const app = await createTestServices({ now, events: [buildEvent({ at })] });

  expect(await listStatuses(app, '2027-02-09')).toEqual([`${at} ${status}`]);
});

it('lists the planned occurrences of a series up to today', async () => {
  const { current } = await loadList({ events: [series] });

  expect(current).toEqual(['2027-02-09T20:00', '2027-02-10T20:00']);
});

it('lists the next planned occurrence once today is done', async () => {
  const { current } = await loadList({
    events: [series],
    eventOutcomes: [
      buildOutcome('09'),
      buildOutcome('10'),
      buildOutcome('11', 'skipped'),
    ],
  });

  expect(current).toEqual(['2027-02-12T20:00']);
});

it('keeps an event missed this week out of the history', async () => {
  const events = [
    buildEvent({ at: '2027-02-03T08:30' }),
    buildEvent({ at: '2027-02-02T08:30' }),
  ];

  expect(await loadList({ events })).toMatchObject({
    current: ['2027-02-03T08:30'],
    history: ['2027-02-02T08:30'],
  });
});

it('limits the history to its latest occurrences', async () => {
  expect(await loadList({ events: [series] }, 2)).toMatchObject({
    history: ['2027-02-08T20:00', '2027-02-07T20:00'],
    hasMoreHistory: true,
  });
});

it('finds history across a gap of years', async () => {
  const events = [
    buildEvent({ at: '2017-05-01T09:00' }),
    buildEvent({ at: '2026-12-01T09:00' }),
  ];

  expect(await loadList({ events }, 2)).toMatchObject({
    history: ['2026-12-01T09:00', '2017-05-01T09:00'],
    hasMoreHistory: false,
  });
});

it('lists an occurrence skipped in advance in the history', async () => {
  const { history } = await loadList(
    { events: [series], eventOutcomes: [buildOutcome('20', 'skipped')] },
    1,
  );

  expect(history).toEqual(['2027-02-20T20:00']);
});
