export const guide = {
  search: 'Search the guide',
  searchPlaceholder: 'Search',
  groups: {
    terms: 'Words you will hear',
    figures: 'How figures are calculated',
  },
  noResultTitle: 'Nothing found',
  noResultMessage: 'Try another word, or ask your care team.',
  clearSearch: 'Show all topics',
  notice:
    'This guide explains words and figures. For anything about your treatment, ask your care team.',
  topics: {
    shortBowel: {
      title: 'Short bowel syndrome (SBS)',
      text: 'The small bowel is too short to absorb enough water, salts and nutrients from food and drink. It usually follows surgery; some people are born with it.',
    },
    PN: {
      title: 'Parenteral nutrition (PN)',
      text: 'Liquid nutrition that goes straight into the blood through a central line, without passing through the gut. A pump gives each bag over several hours, often overnight. It is also called TPN or HPN.',
    },
    EN: {
      title: 'Enteral nutrition (EN)',
      text: 'Liquid food that goes into the stomach or bowel through a feeding tube or a gastrostomy button. It runs slowly from a pump, or is given in separate doses called boluses.',
    },
    centralLine: {
      title: 'Central line',
      text: 'A thin, soft tube, or catheter, that ends in a large vein near the heart and stays in place between infusions. Tunnelled lines, PICC lines and implanted ports are all central lines.',
    },
    stoma: {
      title: 'Stoma',
      text: 'An opening on the belly, made by a surgeon, where the bowel empties into a pouch. It is named after the part of the bowel used: jejunostomy, ileostomy or colostomy.\n\nIn Steadyline, record what you empty as a stool, with its volume.',
    },
    rehydration: {
      title: 'Rehydration solution (ORS)',
      text: 'A drink of water, salt and sugar in set amounts, which the bowel absorbs together. Steadyline totals it apart from your other drinks.',
    },
    bristol: {
      title: 'Bristol scale',
      text: 'Seven types that describe a stool, from hard to liquid. Choosing one is optional.',
    },
    balance: {
      title: 'Fluid balance',
      text: 'What went in minus what came out, from midnight to midnight. In: parenteral and enteral nutrition, IV fluids and drinks. Out: urine, stools, vomit or drain, and nappies. Food, sweat and entries without a volume are not counted.\n\nAn overnight infusion counts on the day it started, once you finish it.\n\nA balance is partial when the day has no urine or nappy volume, or an infusion or feed is not recorded or still running. Partial days are left out of the average.',
    },
    adherence: {
      title: 'Given of prescribed (%)',
      text: 'The volume given divided by the volume prescribed, which teams call adherence: 1,800 of 2,000 mL is 90%. Several bags or doses of one prescription count that prescription once. A bag connected after midnight counts on the new day, which can then read 200%.\n\nA skipped infusion counts as 0%. One that is not recorded is left out, and counted beside the percentage. IV fluids are not part of the parenteral percentage.',
    },
    averages: {
      title: 'Daily averages',
      text: 'The sum of the days that have a value, divided by their number. A day with nothing recorded is left out; a recorded 0 counts. Today’s totals are left out until the day is over, unless there is no other day.\n\nFor parenteral and enteral nutrition, a day off counts as 0, so 2,000 mL on five nights is 10 L a week.',
    },
    perKg: {
      title: 'Figures per kg',
      text: 'A day’s figure divided by the latest weight recorded on or before that day, or else by the weight in the profile. 900 mL for a child of 9 kg is 100 mL/kg.',
    },
    qol: {
      title: 'Quality of life score',
      text: 'Each of the five ratings gives 0 to 20 points, for a score out of 100. Less fatigue and less pain give more points, as do better sleep, mood and social activity. A higher score is a better day.',
    },
    nappies: {
      title: 'Nappy volume',
      text: 'The used nappy’s weight minus a dry one’s, with 1 g counted as 1 mL. A nappy of 145 g with a dry weight of 25 g is 120 mL. A mixed nappy counts once in the balance.',
    },
    targets: {
      title: 'Low and High',
      text: 'A value is marked Low or High when it is outside a range or target that you entered. A value exactly on the limit is not marked.\n\nUrine is marked Low only once the day is over. Wet and mixed nappies count towards the urine target, and stool-only nappies towards the stool target. Rehydration solution does not count towards the limit on drinks.',
    },
    collection: {
      title: '24- or 48-hour collection',
      text: 'The total of what you recorded from the start time until just before the end, whatever the date. A 48-hour total is halved to give the figure per 24 hours, which is compared with your previous collection.',
    },
  },
} as const;
