const { PALETTES } = require('./src/theme/palette');
const { TYPEFACES } = require('./src/theme/typefaces');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.dark).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: TYPEFACES,
    fontSize: {
      display: ['36px', '40px'],
      headline: ['24px', '30px'],
      title: ['16px', '22px'],
      // A line height pushes typed text off centre on iOS.
      input: '16px',
      body: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
    extend: {
      borderRadius: { input: '12px', row: '16px', card: '24px' },
      // On phones the preset has a width of this name, which would give `border-hairline` four sides as well as its colour.
      borderWidth: { hairline: undefined },
    },
  },
};
