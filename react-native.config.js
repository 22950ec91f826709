// No `assets` entry: both native projects reference assets/fonts in place.
module.exports = {
  project: {
    android: { packageName: 'app.steadyline' },
    ios: { automaticPodsInstallation: true },
  },
};
