import { buildActiveInfusion, buildPrescription } from '../../../test/builders';
import { createInfusion, getExpectedEnd, inferEndTime } from './infusion';

const overnightInfusion = buildActiveInfusion({
  startAt: '2027-02-09T20:00:00+01:00',
  expectedDurationMin: 720,
});
const untimedInfusion = { ...overnightInfusion, expectedDurationMin: null };

describe('createInfusion', () => {
  it.each([
    ['10:00', '14:30', 270],
    ['20:00', '08:00', 720],
    ['20:00', '20:00', 1440],
    ['20:00', null, null],
  ])(
    'expects the hours %s to %s to last %s minutes',
    (hoursStart, hoursEnd, expected) => {
      const prescription = buildPrescription({ hoursStart, hoursEnd });
      const now = new Date('2027-02-10T21:10:00+01:00');

      expect(createInfusion('id', prescription, now).expectedDurationMin).toBe(
        expected,
      );
    },
  );
});

describe('getExpectedEnd', () => {
  it('keeps the duration when the clocks go forward', () => {
    const infusion = {
      ...overnightInfusion,
      startAt: '2027-03-27T20:00:00+01:00',
    };

    expect(getExpectedEnd(infusion)).toEqual(
      new Date('2027-03-28T09:00:00+02:00'),
    );
  });

  it('returns null without an expected duration', () => {
    expect(getExpectedEnd(untimedInfusion)).toBeNull();
  });
});

describe('inferEndTime', () => {
  it('returns the current time up to an hour after the expected end', () => {
    expect(
      inferEndTime(overnightInfusion, new Date('2027-02-10T09:00:00+01:00')),
    ).toBe('2027-02-10T09:00:00+01:00');
  });

  it('returns null more than an hour after the expected end', () => {
    expect(
      inferEndTime(overnightInfusion, new Date('2027-02-10T09:01:00+01:00')),
    ).toBeNull();
  });

  it('returns null after 16 hours without an expected duration', () => {
    expect(
      inferEndTime(untimedInfusion, new Date('2027-02-10T12:01:00+01:00')),
    ).toBeNull();
  });

  it('returns null before the start', () => {
    expect(
      inferEndTime(overnightInfusion, new Date('2027-02-09T19:58:00+01:00')),
    ).toBeNull();
  });
});
