import { buildPrescription } from '../../../test/builders';
import {
  isPrescriptionEnded,
  isScheduledOn,
  listEffectivePrescriptions,
} from './prescriptionSchedule';

const endingOnTenth = buildPrescription({ endDate: '2027-02-10' });
const endedOnTenth = buildPrescription({
  endDate: '2027-02-10',
  status: 'ended',
});

describe('isPrescriptionEnded', () => {
  it('is false on the end date', () => {
    expect(isPrescriptionEnded(endingOnTenth, '2027-02-10')).toBe(false);
  });

  it('is true once the end date has passed', () => {
    expect(isPrescriptionEnded(endingOnTenth, '2027-02-11')).toBe(true);
  });

  it('is true at once after End', () => {
    expect(isPrescriptionEnded(endedOnTenth, '2027-02-10')).toBe(true);
  });
});

describe('isScheduledOn', () => {
  it('includes the end date', () => {
    expect(isScheduledOn(endingOnTenth, '2027-02-10')).toBe(true);
  });

  it('excludes the date on which End was pressed', () => {
    expect(isScheduledOn(endedOnTenth, '2027-02-10')).toBe(false);
  });

  it('excludes dates before the start date', () => {
    expect(isScheduledOn(endingOnTenth, '2027-01-31')).toBe(false);
  });
});

describe('listEffectivePrescriptions', () => {
  it('omits an ended prescription today', () => {
    expect(
      listEffectivePrescriptions([endedOnTenth], '2027-02-10', '2027-02-10'),
    ).toEqual([]);
  });

  it('includes an ended prescription for an earlier date', () => {
    expect(
      listEffectivePrescriptions([endedOnTenth], '2027-02-09', '2027-02-10'),
    ).toEqual([endedOnTenth]);
  });

  it('lists the newest first', () => {
    const older = buildPrescription({ startDate: '2027-02-01' });
    const newer = buildPrescription({ startDate: '2027-02-05' });

    expect(
      listEffectivePrescriptions([older, newer], '2027-02-10', '2027-02-10'),
    ).toEqual([newer, older]);
  });
});
