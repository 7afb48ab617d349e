import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../../test-support/storyData';
import { RescueView } from './Rescue.view';

const meta = {
  title: 'Rescue',
  component: RescueView,
  args: { problem: 'corrupt', offers: [], busy: false, onRetry: nothing },
} satisfies Meta<typeof RescueView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Corrupt: Story = {
  args: {
    offers: [
      { label: 'Save the damaged file', onPress: nothing },
      { label: 'Restore a backup', onPress: nothing },
      { label: 'Start afresh', onPress: nothing, destroys: true },
    ],
  },
};
export const Newer: Story = { args: { problem: 'newer' } };
export const Busy: Story = { args: { problem: 'busy' } };
export const Download: Story = { args: { problem: 'download' } };
export const Unavailable: Story = { args: { problem: 'unavailable' } };
export const Crash: Story = {
  args: {
    problem: 'crash',
    offers: [{ label: 'Save a backup', onPress: nothing }],
  },
};
