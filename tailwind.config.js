const path = require('node:path');
const { PALETTES } = require('./src/theme/colors');

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Converts "#4F46E5" to "79 70 229", the form that Tailwind's opacity modifiers need. */
function convertToRgbChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hexColor]) => [
      `--color-${convertToKebabCase(name)}`,
      convertToRgbChannels(hexColor),
    ]),
  );
}

const colors = Object.fromEntries(
  Object.keys(PALETTES.light)
    .map(convertToKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because Tailwind resolves relative globs against the working directory.
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's browser reset colors placeholders with gray-400, which is too faint.
      colors: { ...colors, gray: { 400: colors.muted } },
      maxWidth: { column: '600px' },
      screens: { xs: '360px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '.dark:root': createColorVariables(PALETTES.dark),
      }),
  ],
};
