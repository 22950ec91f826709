// zod 4 does not compile under React Native's own preset.
module.exports = { presets: ['babel-preset-expo'] };
