import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, SOME_STATUSES } from '../../../../test-support/storyData';
import { NO_FILTERS } from '../../../domain/search';
import { CountriesTabView } from './CountriesTab.view';

const meta = {
  title: 'CountriesTab',
  component: CountriesTabView,
  args: {
    filters: NO_FILTERS,
    statuses: SOME_STATUSES,
    onFilter: nothing,
    selected: null,
    onChoose: nothing,
    onSelect: nothing,
    onCancel: nothing,
    onContinue: nothing,
  },
} satisfies Meta<typeof CountriesTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const All: Story = {};
export const Visited: Story = {
  args: { filters: { ...NO_FILTERS, status: 'visited' } },
};
export const NoMatch: Story = {
  args: { filters: { ...NO_FILTERS, query: 'Japan', continent: 'EU' } },
};
export const NotACountry: Story = {
  args: { filters: { ...NO_FILTERS, query: 'Greenland' } },
};
export const Selecting: Story = { args: { selected: ['AL', 'AD'] } };
