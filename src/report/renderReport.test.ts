import {
  buildEvent,
  buildParameter,
  buildPhoto,
  buildPrescription,
  buildProfile,
  buildQolEntry,
} from '../../test/builders';
import { buildReport } from '../../test/report/buildReport';
import {
  buildFluidOn,
  buildInfusionOn,
  buildWeightOn,
} from '../../test/report/februaryRecords';
import { REPORT_SECTIONS } from '../domain/entities/report';

describe('sections', () => {
  const records = {
    profile: buildProfile({ minUrineMl: 800 }),
    prescriptions: [
      buildPrescription({ weekdays: [1], startDate: '2027-01-01' }),
    ],
    nutritionEntries: [buildInfusionOn(1, 0, { notes: 'Pump alarm' })],
    intakeOutputs: [buildFluidOn(1, 'urine', 720, { notes: 'Dark' })],
    qolEntries: [buildQolEntry({ date: '2027-02-01', notes: 'Lonely' })],
    parameters: [buildParameter({ low: 50 })],
    parameterValues: [buildWeightOn(1, 48)],
    events: [buildEvent({ id: 'lock', at: '2027-02-01T20:00' })],
    photos: [
      buildPhoto({ takenAt: '2027-02-01T10:00:00+01:00', caption: 'Stoma' }),
    ],
  };

  it.each([
    ['nutrition', /PN|Parenteral|Lipid bag|Infusion/],
    ['fluids', /Urine|Fluid balance|Dark/],
    ['qol', /Quality of life|Lonely/],
    ['parameters', /Weight/],
    ['outOfRange', /Out of range/],
    ['treatments', /Line lock/],
    ['notes', /Pump alarm|Dark|Lonely/],
    ['photos', /Photo|Stoma/],
  ])('prints %s only while it is switched on', async (section, pattern) => {
    const otherSections = REPORT_SECTIONS.filter(other => other !== section);

    const fullReport = await buildReport({
      ...records,
      options: { sections: REPORT_SECTIONS },
    });
    const reducedReport = await buildReport({
      ...records,
      options: { sections: otherSections },
    });

    expect(fullReport.text).toMatch(pattern);
    expect(reducedReport.text).not.toMatch(pattern);
  });

  it('starts a report of photos alone on page one', async () => {
    const { pages } = await buildReport({
      ...records,
      options: { sections: ['photos'] },
    });

    expect(pages[0]).toContain('Photo appendix');
  });

  it('does not call a report of treatments alone empty', async () => {
    const { text } = await buildReport({
      ...records,
      eventOutcomes: [
        { eventId: 'lock', occurrenceAt: '2027-02-01T20:00', status: 'done' },
      ],
      options: { sections: ['treatments'] },
    });

    expect(text).toContain('Sam 48 kg Treatments Treatment Done');
  });

  it('says that the exceptions cover only the chosen sections', async () => {
    const { pages } = await buildReport({
      ...records,
      options: { sections: ['qol', 'outOfRange'] },
    });

    expect(pages[0]).toContain(
      'This covers only the sections chosen for this report.',
    );
  });
});

describe('an empty range', () => {
  it('does not count prescriptions as data', async () => {
    const { text } = await buildReport({
      prescriptions: [buildPrescription()],
    });

    expect(text).toMatch(
      /No data recorded There are no entries in this period\.$/,
    );
  });

  it('is distinguished from entries in sections that are switched off', async () => {
    const { text } = await buildReport({
      options: { sections: ['qol'] },
      intakeOutputs: [buildFluidOn(1, 'urine', 900)],
    });

    expect(text).toContain(
      'The sections chosen for this report have no entries',
    );
  });
});

describe('user text', () => {
  const markup = '<script>alert("x")</script>';

  it('never becomes markup', async () => {
    const { html } = await buildReport({
      options: { questions: markup, sections: REPORT_SECTIONS },
      profile: buildProfile({
        alias: markup,
        diagnosis: markup,
        doctorName: markup,
        doctorNotes: markup,
      }),
      prescriptions: [buildPrescription({ product: markup })],
      nutritionEntries: [
        buildInfusionOn(7, 0, { product: markup, notes: markup }),
      ],
      intakeOutputs: [
        buildFluidOn(1, 'drink', 200, { drinkType: markup, notes: markup }),
      ],
      parameters: [
        buildParameter({
          presetKey: null,
          name: markup,
          unit: markup,
          low: 50,
        }),
      ],
      parameterValues: [buildWeightOn(7, 48)],
      events: [buildEvent({ title: markup, at: '2027-02-01T20:00' })],
      photos: [
        buildPhoto({ takenAt: '2027-02-01T10:00:00+01:00', caption: markup }),
      ],
    });

    expect(html).not.toContain('<script');
  });

  it.each([
    markup,
    '{{date}} $t(common.add) $& &amp;',
    '夜間にポンプが鳴った',
    'انقطع التسريب 😟',
  ])('prints %s as typed', async notes => {
    const { rows } = await buildReport({
      nutritionEntries: [buildInfusionOn(1, 0, { notes })],
    });

    expect(rows).toContain(
      `Mon 1 Feb | Infusion skipped | Lipid bag · “${notes}”`,
    );
    expect(rows).toContain(`Mon 1 Feb | PN · Lipid bag | ${notes}`);
  });
});

it('names the period and the patient on a later page', async () => {
  const { pages } = await buildReport({
    intakeOutputs: [buildFluidOn(1, 'urine', 900)],
  });

  expect(pages[1]).toContain(
    '1 February 2027 to 7 February 2027 · Sam Page 2 of 2',
  );
});

it('is written in the app’s language', async () => {
  const { pages } = await buildReport({
    locale: { languageTags: ['fr-FR'], countryCode: 'FR' },
    nutritionEntries: [1, 2, 3, 4, 5].map(day => buildInfusionOn(day, 1900)),
  });

  expect(pages[0]).toContain('NP reçue par semaine 9,5 L moyenne sur 7 jours');
});
