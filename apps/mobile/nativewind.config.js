module.exports = {
  input: "./global.css",
  // NativeWind's default on a phone is 14, which would shrink every spacing class.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
