import type { StorybookConfig } from '@storybook/react-vite';
import { reactNativeWeb } from '../web/reactNativeWeb.mts';

const config: StorybookConfig = {
  stories: ['../src/**/*.stories.tsx'],
  // The plain React framework with the site's own plugins, so that stories build as the app does.
  framework: '@storybook/react-vite',
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: vite => ({
    ...vite,
    plugins: [...(vite.plugins ?? []), reactNativeWeb()],
  }),
};

export default config;
