import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  ALL_VISITED,
  NO_STATUSES,
  nothing,
  SOME_STATUSES,
} from '../../../../test-support/storyData';
import { StatsTabView } from './StatsTab.view';

const meta = {
  title: 'StatsTab',
  component: StatsTabView,
  args: {
    statuses: NO_STATUSES,
    stampCount: 0,
    onShowCountries: nothing,
    onOpenCount: nothing,
  },
} satisfies Meta<typeof StatsTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Started: Story = {
  args: { statuses: SOME_STATUSES, stampCount: 7 },
};
export const WholeWorld: Story = {
  args: { statuses: ALL_VISITED, stampCount: 1200 },
};
