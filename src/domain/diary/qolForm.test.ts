import { createQolFormSchema } from './qolForm';

const TODAY = '2027-02-10';
const values = {
  fatigue: 3,
  pain: 3,
  sleep: 3,
  mood: 3,
  social: 3,
  date: '2027-02-11',
  notes: '',
};

it.each([
  ['a new entry', null],
  ['an entry stored on an earlier date', '2027-02-09'],
])('rejects a future date for %s', (_description, storedDate) => {
  const { error } = createQolFormSchema(TODAY, storedDate).safeParse(values);

  expect(error.issues).toMatchObject([
    { path: ['date'], message: 'validation.futureDate' },
  ]);
});
