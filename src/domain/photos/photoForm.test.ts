import { createPhotoFormSchema } from './photoForm';

it('accepts an unchanged time that is ahead of a corrected clock', () => {
  const schema = createPhotoFormSchema(
    '2027-02-10T18:00:00+01:00',
    () => new Date('2027-02-10T14:30:00+01:00'),
  );

  expect(
    schema.parse({ date: '2027-02-10', time: '18:00', caption: 'Stoma' }),
  ).toEqual({
    caption: 'Stoma',
    takenAt: '2027-02-10T18:00:00+01:00',
  });
});
