// React Native's CLI does not name the engine, so the preset would rewrite
// classes and async functions, which Hermes runs natively.
const HERMES_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

// zod 4 does not compile under React Native's own preset.
module.exports = api => ({
  presets: api.env('test')
    ? ['babel-preset-expo']
    : [['babel-preset-expo', HERMES_OPTIONS]],
});
