import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../../test-support/storyData';
import { CreditsView } from './Credits.view';

const meta = {
  title: 'Credits',
  component: CreditsView,
  args: { onBack: nothing },
} satisfies Meta<typeof CreditsView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const All: Story = {};
