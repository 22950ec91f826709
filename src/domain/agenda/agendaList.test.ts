import { buildEvent } from '../../../test/builders';
import { selectRemainingOccurrences } from './agendaList';

it.each([
  ['keeps', 'planned', '10:59', 1],
  ['drops', 'planned', '11:00', 0],
  ['drops', 'done', '00:20', 0],
])(
  '%s a %s occurrence of 23:00 the next day at %s',
  (_, status, time, expectedCount) => {
    const occurrence = { event: buildEvent(), at: '2027-02-09T23:00', status };
    const now = new Date(`2027-02-10T${time}:00+01:00`);

    expect(
      selectRemainingOccurrences([occurrence], now).fromYesterday,
    ).toHaveLength(expectedCount);
  },
);
