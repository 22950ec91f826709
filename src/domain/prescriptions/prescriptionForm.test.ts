import { buildPrescription } from '../../../test/builders';
import {
  applyPrescriptionFields,
  prescriptionFormSchema,
} from './prescriptionForm';

function parseForm(fields) {
  return prescriptionFormSchema.safeParse({
    type: 'IV',
    product: 'Saline',
    volumeMl: '1000',
    kcal: '',
    dosesPerDay: '',
    isAsNeeded: false,
    weekdays: [1, 3],
    hoursStart: '',
    hoursEnd: '',
    reminderMin: '',
    startDate: '2027-02-01',
    endDate: '2027-02-10',
    effectiveDate: '',
    ...fields,
  });
}

describe('prescriptionFormSchema', () => {
  it.each([
    [{ product: '' }, 'product'],
    [{ volumeMl: '5001' }, 'volumeMl'],
    [{ dosesPerDay: '0' }, 'dosesPerDay'],
    [{ weekdays: [] }, 'weekdays'],
    [{ hoursEnd: '08:00' }, 'hoursStart'],
    [{ endDate: '2027-01-31' }, 'endDate'],
    [{ effectiveDate: '2027-01-31' }, 'effectiveDate'],
    [{ effectiveDate: '2027-02-11' }, 'effectiveDate'],
  ])('rejects %j with an error on %s', (fields, name) => {
    expect(parseForm(fields).error.issues).toMatchObject([{ path: [name] }]);
  });

  it('accepts a prescription of a single day', () => {
    expect(parseForm({ endDate: '2027-02-01' }).success).toBe(true);
  });

  it('stores no weekdays when as needed', () => {
    expect(parseForm({ isAsNeeded: true }).data.fields.weekdays).toEqual([]);
  });
});

describe('applyPrescriptionFields', () => {
  const ended = buildPrescription({ status: 'ended', endDate: '2027-02-10' });

  it('keeps an ended prescription ended', () => {
    expect(
      applyPrescriptionFields(ended, parseForm({}).data.fields).status,
    ).toBe('ended');
  });

  it('reactivates an ended prescription whose end date is cleared', () => {
    const { fields } = parseForm({ endDate: '' }).data;

    expect(applyPrescriptionFields(ended, fields).status).toBe('active');
  });
});
