// For Jest. Metro runs from an app's folder, where Expo applies the same preset by itself.
module.exports = { presets: ['babel-preset-expo'] };
