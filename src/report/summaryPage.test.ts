import {
  buildIntakeOutput,
  buildIntakeOutputOn,
  buildNutritionEntry,
  buildParameter,
  buildPrescription,
  buildProfile,
} from '../../test/builders';
import { buildReport } from '../../test/report/buildReport';
import {
  buildFluidOn,
  buildInfusionOn,
  buildWeightOn,
} from '../../test/report/februaryRecords';

describe('profile header', () => {
  it('shows the profile', async () => {
    const { pages } = await buildReport({
      profile: buildProfile({
        diagnosis: 'Short bowel syndrome',
        weightKg: 48,
        heightCm: 164,
        doctorName: 'Dr Moreau',
      }),
    });

    expect(pages[0]).toContain(
      'Sam Short bowel syndrome 48 kg · 164 cm · Referring doctor: Dr Moreau',
    );
  });

  it.each([
    ['2027-01-18', '20 days (born 18 Jan 2027)'],
    ['2025-12-07', '14 months (born 7 Dec 2025)'],
    ['1990-02-08', '36 years (born 8 Feb 1990)'],
  ])(
    'gives the age on the last day for a birth on %s',
    async (birthDate, expectedAge) => {
      const { pages } = await buildReport({
        profile: buildProfile({ birthDate }),
      });

      expect(pages[0]).toContain(expectedAge);
    },
  );

  it('prints a long diagnosis in full on a later page', async () => {
    const diagnosis = `${'Short bowel syndrome. '.repeat(10)}Jejunostomy.`;

    const { pages } = await buildReport({
      profile: buildProfile({ diagnosis }),
      intakeOutputs: [buildFluidOn(1, 'urine', 900)],
    });

    expect(pages[1]).toContain(diagnosis);
  });
});

describe('key figures', () => {
  it('shows the unrecorded count beside adherence', async () => {
    const { pages } = await buildReport({
      prescriptions: [buildPrescription({ weekdays: [1, 3, 5] })],
      nutritionEntries: [buildInfusionOn(1, 2000), buildInfusionOn(3, 0)],
    });

    expect(pages[0]).toContain(
      'PN adherence 50% on recorded days Infusions recorded 2 of 3 1 not recorded',
    );
  });

  it('gives a weight change to 10 g', async () => {
    const { pages } = await buildReport({
      parameters: [buildParameter()],
      parameterValues: [buildWeightOn(1, 9.12), buildWeightOn(7, 9.05)],
    });

    expect(pages[0]).toContain('Weight change −0.07 kg from 9.12 kg on 1 Feb');
  });
});

describe('daily averages', () => {
  it('averages the three recorded days of seven', async () => {
    const { rows } = await buildReport({
      intakeOutputs: [
        buildFluidOn(1, 'urine', 1200),
        buildFluidOn(3, 'urine', 1000),
        buildFluidOn(6, 'urine', 800),
      ],
    });

    expect(rows).toContain('Urine | 1,000 mL | 800–1,200 | 3');
  });

  it('gives energy per kg', async () => {
    const { rows } = await buildReport({
      profile: buildProfile({ weightKg: 50 }),
      nutritionEntries: [buildInfusionOn(7, 2000, { kcal: 1600 })],
    });

    expect(rows).toContain(
      'Parenteral energy | 1,600 kcal | 32 kcal/kg | 1,600 | 1',
    );
  });

  it('says why the energy has no average', async () => {
    const { rows } = await buildReport({
      nutritionEntries: [
        buildInfusionOn(1, 2000, { kcal: 1600 }),
        buildInfusionOn(2, 2000),
        buildInfusionOn(3, 2000),
      ],
    });

    expect(rows).toContain('Parenteral energy | Unknown on 2 days | – | 0');
  });

  it('compares with exactly the previous seven days', async () => {
    const { rows } = await buildReport({
      intakeOutputs: [
        buildIntakeOutput({
          kind: 'urine',
          at: '2027-01-24T23:59:00+01:00',
          volumeMl: 100,
        }),
        buildIntakeOutput({
          kind: 'urine',
          at: '2027-01-25T00:00:00+01:00',
          volumeMl: 700,
        }),
        buildIntakeOutput({
          kind: 'urine',
          at: '2027-01-31T23:59:00+01:00',
          volumeMl: 900,
        }),
        buildFluidOn(1, 'urine', 1200),
      ],
    });

    expect(rows).toContain('Urine | 1,200 mL | 1,200 | 1 | 800 mL | 2');
  });

  it('omits enteral nutrition that stopped before the previous period', async () => {
    const { text } = await buildReport({
      nutritionEntries: [
        buildNutritionEntry({ type: 'EN', date: '2026-03-01' }),
        buildInfusionOn(1, 2000),
      ],
    });

    expect(text).not.toMatch(/Enteral|EN /);
  });
});

it('does not stretch a change of 100 g over the whole weight axis', async () => {
  const { pages } = await buildReport({
    parameters: [buildParameter()],
    parameterValues: [buildWeightOn(1, 60), buildWeightOn(7, 59.9)],
  });

  expect(pages[0]).toContain('Weight, kg 58 62');
});

it.each([
  ['2026-12-24', 'Urine, mL 0 1,000 30 Dec 2026 6 Jan 2027'],
  ['2027-02-08', 'Urine, mL 0 1,000 16 Jan 2027 21 Jan 2027'],
])(
  'omits the empty months before a first entry on %s from the trends',
  async (date, expectedLabels) => {
    const { pages } = await buildReport({
      options: { range: { from: '2026-02-10', to: '2027-02-10' } },
      intakeOutputs: [buildIntakeOutputOn(date, 'urine', 1000)],
    });

    expect(pages[0]).toContain(expectedLabels);
  },
);

describe('questions', () => {
  it('are on page one', async () => {
    const { pages } = await buildReport({
      options: { questions: 'One more night off?' },
      intakeOutputs: [buildFluidOn(1, 'urine', 900)],
    });

    expect(pages[0]).toContain('Questions for my team One more night off?');
  });

  it('move the whole trend chart to page two when they fill page one', async () => {
    const { pages } = await buildReport({
      options: { questions: 'Why?\n'.repeat(44) },
      intakeOutputs: [
        buildFluidOn(1, 'urine', 900),
        buildFluidOn(1, 'stool', 600),
      ],
    });

    expect(pages[1]).toMatch(
      /Page 2 of 2 Trends Urine, mL .* Stool volume, mL/,
    );
  });
});
