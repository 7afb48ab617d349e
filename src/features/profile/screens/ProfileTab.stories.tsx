import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, STAMPS } from '../../../../test-support/storyData';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { ProfileTabView } from './ProfileTab.view';

const meta = {
  title: 'ProfileTab',
  component: ProfileTabView,
  args: {
    recent: [],
    visits: [],
    settings: DEFAULT_SETTINGS,
    busy: false,
    scroller: { current: null },
    onAllStamps: nothing,
    onSaveBackup: nothing,
    onRestoreBackup: nothing,
    onOpenCountry: nothing,
    onBrowse: nothing,
    onSettings: nothing,
    onCredits: nothing,
    onErase: nothing,
  },
} satisfies Meta<typeof ProfileTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Travelled: Story = {
  args: {
    recent: STAMPS,
    visits: [{ iso2: 'FR', stampCount: 2, firstDate: '2023-05-14' }],
  },
};
export const SavingABackup: Story = { args: { ...Travelled.args, busy: true } };
