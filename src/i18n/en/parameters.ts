export const parameters = {
  presets: {
    weight: 'Weight',
    temperature: 'Temperature',
    bloodGlucose: 'Blood glucose',
    heartRate: 'Heart rate',
  },
} as const;
