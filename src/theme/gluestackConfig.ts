import { createConfig } from '@gluestack-style/react';
import { radius, space } from './measures';
import { palettes } from './palette';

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
  },
};
