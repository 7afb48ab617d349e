import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, SOME_STATUSES } from '../../../../test-support/storyData';
import { getCountry } from '../../../domain/catalogue';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { RandomPickerView } from './RandomPicker.view';

const meta = {
  title: 'RandomPicker',
  component: RandomPickerView,
  args: {
    options: DEFAULT_SETTINGS,
    pick: getCountry('NA'),
    statuses: SOME_STATUSES,
    onOptions: nothing,
    onPickAgain: nothing,
    onWish: nothing,
    onDetails: nothing,
    onClose: nothing,
  },
} satisfies Meta<typeof RandomPickerView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Picked: Story = {};
export const Spinning: Story = { args: { pick: 'spinning' } };
export const AllStamped: Story = {
  args: {
    pick: 'none',
    options: { ...DEFAULT_SETTINGS, pickerContinent: 'OC' },
  },
};
