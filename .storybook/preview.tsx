import type { Preview } from '@storybook/react-vite';
import { LANGUAGES } from '../src/domain/language';
import { StoryFrame } from '../test-support/StoryFrame';
import '../web/page.css';

const fullHeight = { height: '100vh' };

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  initialGlobals: { theme: 'light', language: 'en' },
  globalTypes: {
    theme: {
      toolbar: { icon: 'mirror', items: ['light', 'dark'], dynamicTitle: true },
    },
    language: {
      toolbar: { icon: 'globe', items: [...LANGUAGES], dynamicTitle: true },
    },
  },
  decorators: (Story, { globals }) => (
    <div id="root" style={fullHeight}>
      <StoryFrame scheme={globals.theme} language={globals.language}>
        <Story />
      </StoryFrame>
    </div>
  ),
};

export default preview;
