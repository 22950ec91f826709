import { selectQuickAddTemplates } from './quickAdd';

function selectTemplates(kind, usedFields = [], scale = 'standard') {
  const usedTemplates = usedFields.map(fields => ({
    kind,
    volumeMl: null,
    drinkType: null,
    nappyContent: null,
    ...fields,
  }));
  return selectQuickAddTemplates(kind, usedTemplates, scale);
}

function selectVolumes(kind, usedVolumes) {
  const usedFields = usedVolumes.map(volumeMl => ({ volumeMl }));
  return selectTemplates(kind, usedFields).map(({ volumeMl }) => volumeMl);
}

it('offers default drinks without a history', () => {
  expect(selectTemplates('drink')).toMatchObject([
    { volumeMl: 150, drinkType: 'tea' },
    { volumeMl: 250, drinkType: 'water' },
  ]);
});

it('offers smaller default drinks to a young child', () => {
  expect(selectTemplates('drink', [], 'small')).toMatchObject([
    { volumeMl: 20, drinkType: 'water' },
    { volumeMl: 50, drinkType: 'milk' },
  ]);
});

it('offers the two most used entries, smallest first', () => {
  expect(selectVolumes('urine', [450, 350, 100])).toEqual([350, 450]);
});

it('completes a single used entry with a different default', () => {
  expect(selectVolumes('urine', [200])).toEqual([200, 300]);
});

it('ignores the entries of another kind', () => {
  expect(selectTemplates('vomit', [{ kind: 'urine', volumeMl: 400 }])).toEqual(
    [],
  );
});

it('never offers 0 mL', () => {
  expect(selectVolumes('urine', [0, 350, 450])).toEqual([350, 450]);
});

it('never offers urine without a volume', () => {
  expect(selectVolumes('urine', [null, 350, 450])).toEqual([350, 450]);
});

it('offers a stool without a volume until volumes are recorded', () => {
  expect(selectVolumes('stool', [])).toEqual([null]);
});

it('offers recorded stool volumes', () => {
  expect(selectVolumes('stool', [300, 200, null])).toEqual([200, 300]);
});

it('repeats an unweighed nappy, but not a weight', () => {
  expect(selectVolumes('nappy', [120, null])).toEqual([null]);
});
