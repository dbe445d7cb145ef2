const palettes = require('./src/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.72)',
      ...Object.fromEntries(Object.keys(palettes.dark).map((token) => [token, `var(--color-${token})`])),
    },
    // On a phone, NativeWind's preset extends `mono` with a system font. Only another `extend` overrides that.
    extend: { fontFamily: { display: ['VT323_400Regular'], mono: ['IBMPlexMono_500Medium'] } },
    fontSize: {
      caption: ['18px', '20px'],
      body: ['22px', '24px'],
      button: ['24px', '26px'],
      heading: ['28px', '30px'],
      header: ['32px', '34px'],
      title: ['36px', '38px'],
      figure: ['64px', '64px'],
      hero: ['128px', '128px'],
      prose: ['15px', '22px'],
      code: ['17px', '24px'],
      'code-large': ['40px', '52px'],
    },
  },
};
