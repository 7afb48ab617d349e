import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, STAMPS } from '../../../../test-support/storyData';
import { AllStampsView } from './AllStamps.view';

const meta = {
  title: 'AllStamps',
  component: AllStampsView,
  args: {
    year: undefined,
    years: [
      { year: '2024', stampCount: 1 },
      { year: '2023', stampCount: 1 },
    ],
    stamps: STAMPS,
    onEndReached: nothing,
    onChooseYear: nothing,
    onOpen: nothing,
    onBrowse: nothing,
    onBack: nothing,
  },
} satisfies Meta<typeof AllStampsView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const EveryYear: Story = {};
export const OneYear: Story = {
  args: { year: '2024', stamps: STAMPS.slice(0, 1) },
};
export const Empty: Story = { args: { years: [], stamps: [] } };
export const Unreadable: Story = {
  args: { years: [], stamps: undefined, onRetryLoad: nothing },
};
