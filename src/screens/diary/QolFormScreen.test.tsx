import { screen } from '@testing-library/react-native';
import { buildQolEntry } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openNewEntry, selectRatings } from '../../../test/today/todayDriver';
import { pickDate, pressButton, typeText } from '../../../test/userActions';

const FOUR_RATINGS = { Fatigue: 2, Pain: 1, Sleep: 4, Mood: 4 };
const ALL_RATINGS = { ...FOUR_RATINGS, 'Social activity': 3 };

async function openForm(qolEntries = []) {
  const app = await renderApp({ qolEntries });
  await openNewEntry('Quality of life');
  return app;
}

function listScores({ database }) {
  return database.executeSql(
    'select date, score from qol_entries order by date',
  );
}

describe('a new entry', () => {
  it('has no preselected rating', async () => {
    await openForm();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(25);
  });

  it('tells a screen reader the meaning of the selected rating', async () => {
    await openForm();
    await selectRatings({ Pain: 4 });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Pain 4: Severe pain',
    );
  });

  it('shows the word of the selected rating', async () => {
    await openForm();
    await selectRatings({ Fatigue: 2 });

    expect(screen.getByText('A little tired')).toBeOnTheScreen();
  });

  it('has no score after four ratings', async () => {
    await openForm();
    await selectRatings(FOUR_RATINGS);

    expect(
      screen.getByLabelText('Rate all five to see your score'),
    ).toBeOnTheScreen();
  });

  it('shows the score before saving', async () => {
    await openForm();
    await selectRatings(ALL_RATINGS);

    expect(screen.getByLabelText('Score: 75 out of 100')).toBeOnTheScreen();
  });

  it('asks for a missing rating', async () => {
    await openForm();
    await selectRatings(FOUR_RATINGS);
    await pressButton('Save');

    expect(screen.getByText('Choose a rating')).toBeOnTheScreen();
  });

  it('is saved on the picked date with its note', async () => {
    const { services } = await openForm();
    await selectRatings(ALL_RATINGS);
    await pickDate('Date', '2027-02-08');
    await pressButton('Add a note');
    await typeText('Notes', 'Walked to the park');
    await pressButton('Save');

    expect(await services.diary.findQolEntry('2027-02-08')).toMatchObject({
      score: 75,
      notes: 'Walked to the park',
    });
  });

  it('is removed by Undo', async () => {
    const app = await openForm();
    await selectRatings(ALL_RATINGS);
    await pressButton('Save');
    await pressButton('Undo');

    expect(await listScores(app)).toEqual([]);
  });
});

it('edits the entry of a day that is already rated', async () => {
  const app = await openForm([buildQolEntry()]);
  await selectRatings({ Mood: 5 });
  await pressButton('Save');

  expect(await listScores(app)).toEqual([['2027-02-10', 60]]);
});

describe('moving an entry to a day that is already rated', () => {
  const originalScores = [
    ['2027-02-09', 40],
    ['2027-02-10', 50],
  ];
  let app;

  beforeEach(async () => {
    app = await openForm([
      buildQolEntry({ date: '2027-02-09', mood: 1 }),
      buildQolEntry(),
    ]);
    await pickDate('Date', '2027-02-09');
    await pressButton('Save');
  });

  it('changes nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect(await listScores(app)).toEqual(originalScores);
  });

  it('replaces the other entry on Replace', async () => {
    await pressButton('Replace');

    expect(await listScores(app)).toEqual([['2027-02-09', 50]]);
  });

  it('restores both entries on Undo', async () => {
    await pressButton('Replace');
    await pressButton('Undo');

    expect(await listScores(app)).toEqual(originalScores);
  });
});
