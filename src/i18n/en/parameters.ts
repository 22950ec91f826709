export const parameters = {
  presets: {
    weight: 'Weight',
    temperature: 'Temperature',
    bloodGlucose: 'Blood glucose',
    heartRate: 'Heart rate',
  },
  bounds: {
    range: '{{low}}–{{high}}',
    signedRange: '{{low}} to {{high}}',
    atLeast: 'at least {{low}}',
    upTo: 'up to {{high}}',
  },
} as const;
