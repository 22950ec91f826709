export const GUIDE_TOPICS_BY_GROUP = {
  terms: [
    'shortBowel',
    'PN',
    'EN',
    'centralLine',
    'stoma',
    'rehydration',
    'bristol',
  ],
  figures: [
    'balance',
    'adherence',
    'averages',
    'perKg',
    'qol',
    'nappies',
    'targets',
    'collection',
  ],
} as const;

export type GuideGroup = keyof typeof GUIDE_TOPICS_BY_GROUP;

export type GuideTopic = (typeof GUIDE_TOPICS_BY_GROUP)[GuideGroup][number];
