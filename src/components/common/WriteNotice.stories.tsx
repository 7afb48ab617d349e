import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../test-support/storyData';
import { WriteNotice } from './WriteNotice';

const meta = {
  title: 'WriteNotice',
  component: WriteNotice,
  args: { notice: 'stillSaving', onRetry: nothing },
} satisfies Meta<typeof WriteNotice>;
export default meta;
type Story = StoryObj<typeof meta>;

export const StillSaving: Story = {};
export const SavedNotShown: Story = { args: { notice: 'savedNotShown' } };
