import type { Config } from 'tailwindcss';

import { getColorVariable, RADII, THEME_COLORS } from './src/theme/tokens';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.*'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((role) => [role, `var(${getColorVariable(role)})`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
