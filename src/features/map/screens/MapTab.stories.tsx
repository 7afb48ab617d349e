import type { Meta, StoryObj } from '@storybook/react-vite';
import {
  ALL_VISITED,
  NO_STATUSES,
  nothing,
  SOME_STATUSES,
} from '../../../../test-support/storyData';
import { WORLD } from '../../../domain/map/framing';
import { getLand } from '../../../domain/map/lands';
import { MapTabView } from './MapTab.view';

const meta = {
  title: 'MapTab',
  component: MapTabView,
  args: {
    statuses: SOME_STATUSES,
    subject: WORLD,
    selected: null,
    shown: null,
    earned: null,
    onLift: nothing,
    onAim: nothing,
    onTap: nothing,
    onRestAt: nothing,
    onStartSelecting: nothing,
    onCancelSelecting: nothing,
    onContinue: nothing,
    onMove: nothing,
    onChooseRegion: nothing,
    onSurprise: nothing,
    onOpenList: nothing,
  },
} satisfies Meta<typeof MapTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { statuses: NO_STATUSES } };
export const Europe: Story = { args: { subject: { region: 'EU' } } };
export const ShownCountry: Story = {
  args: { subject: { country: 'LS' }, shown: getLand('LS') },
};
export const Selecting: Story = {
  args: { subject: { region: 'EU' }, selected: ['DE', 'PL', 'LI'] },
};
export const JustStamped: Story = { args: { earned: getLand('FR') } };
export const WholeWorld: Story = { args: { statuses: ALL_VISITED } };
