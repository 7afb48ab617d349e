import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, SOME_STATUSES } from '../../../test-support/storyData';
import { CountrySearch } from './CountrySearch';

const meta = {
  title: 'CountrySearch',
  component: CountrySearch,
  args: {
    title: 'Move to another country',
    statuses: SOME_STATUSES,
    onChoose: nothing,
    onBack: nothing,
  },
} satisfies Meta<typeof CountrySearch>;
export default meta;

export const All: StoryObj<typeof meta> = {};
