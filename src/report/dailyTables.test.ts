import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { buildReport, TODAY_ONLY } from '../../test/report/buildReport';
import {
  buildFluidOn,
  buildInfusionOn,
} from '../../test/report/februaryRecords';

describe('daily nutrition', () => {
  it.each([
    'Mon 1 Feb | 2,000 | 1,800 | 90%',
    'Tue 2 Feb | – | Not prescribed | –',
    'Wed 3 Feb | 2,000 | Skipped | 0%',
    'Fri 5 Feb | – | Not recorded | –',
    'Mon 8 Feb | – | Running | –',
    'Wed 10 Feb | – | Due | –',
  ])('distinguishes the row %s', async expectedRow => {
    const { rows } = await buildReport({
      options: { range: { from: '2027-02-01', to: '2027-02-10' } },
      prescriptions: [buildPrescription({ weekdays: [1, 3, 5] })],
      nutritionEntries: [buildInfusionOn(1, 1800), buildInfusionOn(3, 0)],
      activeInfusions: [
        buildActiveInfusion({ startAt: '2027-02-08T20:00:00+01:00' }),
      ],
    });

    expect(rows).toContain(expectedRow);
  });

  it('has no row before the first infusion of the diary', async () => {
    const { text } = await buildReport({
      nutritionEntries: [buildInfusionOn(2, 2000)],
    });

    expect(text).not.toContain('Mon 1 Feb');
  });

  it('keeps a night off at the start of the range', async () => {
    const { rows } = await buildReport({
      nutritionEntries: [
        buildNutritionEntry({ date: '2027-01-31' }),
        buildInfusionOn(2, 2000),
      ],
    });

    expect(rows).toContain('Mon 1 Feb | – | Not prescribed | –');
  });

  it('shows a second, unrecorded bag beside 100%', async () => {
    const { rows } = await buildReport({
      prescriptions: [buildPrescription(), buildPrescription()],
      nutritionEntries: [buildInfusionOn(1, 2000)],
    });

    expect(rows).toContain('Mon 1 Feb | 2,000 | 2,000 1 not recorded | 100%');
  });

  it('marks today’s doses as a day in progress', async () => {
    const { rows } = await buildReport({
      options: TODAY_ONLY,
      nutritionEntries: [
        buildInfusionOn(10, 40, { type: 'EN', prescribedMl: 160 }),
      ],
    });

    expect(rows).toContain('Wed 10 Feb | 160 | 40 Day in progress | 25%');
  });

  it('keeps IV fluids out of PN adherence', async () => {
    const { rows } = await buildReport({
      nutritionEntries: [
        buildInfusionOn(1, 2000),
        buildInfusionOn(1, 1000, { type: 'IV' }),
      ],
    });

    expect(rows).toContain('Mon 1 Feb | 2,000 | 2,000 | 100% | 1,000');
  });
});

describe('daily fluids', () => {
  it('gives the balance that Today shows', async () => {
    const { rows } = await buildReport({
      nutritionEntries: [buildInfusionOn(1, 1800)],
      intakeOutputs: [
        buildFluidOn(1, 'drink', 500),
        buildFluidOn(1, 'urine', 1200),
        buildFluidOn(1, 'stool', 300),
      ],
    });

    expect(rows).toContain('Mon 1 Feb | 500 | 2,300 | 1,200 | 1 | 300 | +800');
  });

  it('marks a partial balance with its reasons', async () => {
    const { text } = await buildReport({
      prescriptions: [buildPrescription()],
      intakeOutputs: [buildFluidOn(7, 'drink', 500)],
    });

    expect(text).toContain(
      'Sun 7 Feb 500 500 * † +500 * Partial: nutrition not recorded. † Partial: no urine recorded.',
    );
  });

  it('says that today’s nutrition is due, not unrecorded', async () => {
    const { text } = await buildReport({
      options: TODAY_ONLY,
      prescriptions: [buildPrescription()],
      intakeOutputs: [buildFluidOn(10, 'urine', 500)],
    });

    expect(text).toContain('§ −500 § Partial: nutrition still due.');
  });

  it('explains no mark that the table lacks', async () => {
    const { text } = await buildReport({
      intakeOutputs: [buildFluidOn(7, 'urine', 500)],
    });

    expect(text).toMatch(
      /−500 All intake: drinks, infusions and feeds\. A dash: nothing recorded\.$/,
    );
  });

  it('has only the columns that the patient uses', async () => {
    const { rows } = await buildReport({
      intakeOutputs: [buildFluidOn(1, 'nappy', 120, { nappyContent: 'mixed' })],
    });

    expect(rows).toContain('Date | Nappies count | Nappies mL | Balance mL');
  });

  it('says how many stools a volume covers', async () => {
    const { text } = await buildReport({
      intakeOutputs: [
        buildFluidOn(1, 'stool', 300),
        buildFluidOn(1, 'stool', null),
      ],
    });

    expect(text).toContain('Mon 1 Feb 2 (1) 300');
  });

  it('draws −650 below the zero line, and +800 and 0 above it', async () => {
    const { html } = await buildReport({
      intakeOutputs: [
        ...[1, 2, 3].map(day => buildFluidOn(day, 'urine', 1000)),
        buildFluidOn(1, 'drink', 1800),
        buildFluidOn(2, 'drink', 350),
        buildFluidOn(3, 'drink', 1000),
      ],
    });

    const [plot, zeroY] = html.match(
      /class="zero-line" y1="([\d.]+)".*?<\/svg>/s,
    );
    const barTops = [...plot.matchAll(/<rect y="([\d.]+)"/g)].map(match =>
      Number(match[1]),
    );
    expect(
      barTops.map(top => (top < Number(zeroY) ? 'above' : 'below')),
    ).toEqual(['above', 'below', 'above']);
  });
});
