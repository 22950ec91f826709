export const diary = {
  stoolOfType: 'Stool · type {{bristol}}',
  nappyNames: {
    wet: 'Wet nappy',
    stool: 'Nappy with stool',
    mixed: 'Mixed nappy',
  },
  bristolMeanings: {
    1: 'separate hard lumps',
    2: 'lumpy, shaped like a sausage',
    3: 'like a sausage, with cracks',
    4: 'smooth and soft, like a snake',
    5: 'soft blobs with clear edges',
    6: 'mushy, with no firm shape',
    7: 'watery, with no solid pieces',
  },
  qol: {
    dimensions: {
      fatigue: 'Fatigue',
      pain: 'Pain',
      sleep: 'Sleep',
      mood: 'Mood',
      social: 'Social activity',
    },
  },
} as const;
