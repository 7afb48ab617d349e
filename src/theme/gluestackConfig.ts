import { createConfig } from '@gluestack-style/react';
import { radius, space, typeScale } from './measures';
import { palettes } from './palette';

const badgeTone = (backgroundColor: string, color: string) => ({
  backgroundColor,
  _text: { color },
});

/** Our own small config: gluestack's stock one themes 60 components that the app lacks. */
export const gluestackConfig = {
  ...createConfig({
    aliases: {},
    tokens: { colors: palettes.light, space, radii: radius },
    themes: {
      light: { colors: palettes.light },
      dark: { colors: palettes.dark },
    },
  }),
  components: {
    Card: {
      theme: {
        backgroundColor: '$card',
        borderColor: '$divider',
        borderWidth: 1,
        borderRadius: '$card',
        padding: '$m',
      },
    },
    Badge: {
      theme: {
        borderRadius: '$badge',
        paddingHorizontal: '$s',
        paddingVertical: 2,
        variants: {
          tone: {
            visited: badgeTone('$primaryTint', '$primary'),
            wish: badgeTone('$wishTint', '$wishText'),
            unexplored: badgeTone('$raised', '$textSecondary'),
          },
        },
      },
    },
    BadgeText: { theme: typeScale.badge },
  },
};
