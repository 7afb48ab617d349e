import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, STAMPS } from '../../../../test-support/storyData';
import { getCountry } from '../../../domain/catalogue';
import { CountryDetailView } from './CountryDetail.view';

const meta = {
  title: 'CountryDetail',
  component: CountryDetailView,
  args: {
    country: getCountry('FR'),
    status: 'unexplored',
    stampCount: 0,
    stamps: [],
    onEndReached: nothing,
    onBack: nothing,
    actions: {
      onStamp: nothing,
      onWish: nothing,
      onAsk: nothing,
      onShowOnMap: nothing,
    },
    onEdit: nothing,
    onDelete: nothing,
  },
} satisfies Meta<typeof CountryDetailView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Unexplored: Story = {};
export const WishedWithALongName: Story = {
  args: { country: getCountry('VC'), status: 'wish' },
};
export const Visited: Story = {
  args: { status: 'visited', stampCount: 2, stamps: STAMPS },
};
export const Unreadable: Story = {
  args: { status: 'visited', stamps: undefined, onRetryLoad: nothing },
};
