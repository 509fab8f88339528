const path = require('node:path');
const { palette } = require('./src/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...palette },
    // Android selects a bundled font by family name only, so each weight is a family.
    fontFamily: {
      regular: 'Roboto_400Regular',
      strong: 'Roboto_700Bold',
      heavy: 'Roboto_900Black',
    },
  },
};
