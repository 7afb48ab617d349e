import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../test-support/storyData';
import { StorageProblemScreen } from './StorageProblemScreen';

const meta = {
  title: 'StorageProblemScreen',
  component: StorageProblemScreen,
  args: { problem: 'corrupt', onRetry: nothing },
} satisfies Meta<typeof StorageProblemScreen>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Corrupt: Story = {};
export const Newer: Story = { args: { problem: 'newer' } };
export const Busy: Story = { args: { problem: 'busy' } };
export const Unavailable: Story = { args: { problem: 'unavailable' } };
