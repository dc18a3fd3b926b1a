const path = require('node:path');
const { colors, contentWidths, fontFamilies, radii, WIDE_BREAKPOINT } = require('./constants/theme');

/** Converts tokens to a Tailwind scale with kebab-case keys. */
function createScale(tokens, formatValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      formatValue(value),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // `font-semibold` and its siblings select a font family instead.
    fontWeight: false,
    // These put a CSS variable in every colour. NativeWind disables them on phones.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  // Otherwise a browser computes 51 CSS variables for every element.
  experimental: { optimizeUniversalDefaults: process.env.NATIVEWIND_OS === 'web' },
  theme: {
    colors: createScale(colors, (color) => color),
    screens: { wide: `${WIDE_BREAKPOINT}px` },
    extend: {
      // Tailwind's base styles give placeholders this colour.
      colors: { gray: { 400: colors.placeholder } },
      fontFamily: createScale(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']),
      borderRadius: createScale(radii, (radius) => `${radius}px`),
      maxWidth: createScale(contentWidths, (width) => `${width}px`),
    },
  },
};
