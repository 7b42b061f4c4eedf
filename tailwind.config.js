const { PALETTES, cssVariable } = require('./components/ui/palette');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(${cssVariable(name)})`]),
);

module.exports = {
  darkMode: 'class',
  // Otherwise every element carries fifty CSS variables, which each restyle pays for.
  experimental: { optimizeUniversalDefaults: true },
  content: ['App.tsx', 'components/**/*.tsx', 'src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      boxShadow: { sm: '0 1px 3px rgba(0, 0, 0, 0.06)', lg: '0 6px 16px rgba(0, 0, 0, 0.16)' },
    },
  },
};
