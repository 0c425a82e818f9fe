// NativeWind's default of 14 would make every spacing smaller on phones than in a browser.
exports.NATIVEWIND = { input: './global.css', inlineRem: 16 };
