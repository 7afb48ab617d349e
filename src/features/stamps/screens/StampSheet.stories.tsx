import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../../test-support/storyData';
import { getCountry } from '../../../domain/catalogue';
import { checkStamp } from '../../../domain/stamp';
import { StampSheetView } from './StampSheet.view';

const filledWith = (visitDate: string, note = '') => ({
  fields: { visitDate, note },
  check: checkStamp({ visitDate, note }, '2025-01-01'),
});

const meta = {
  title: 'StampSheet',
  component: StampSheetView,
  args: {
    ...filledWith('2025-01-01'),
    country: getCountry('FR'),
    busy: false,
    lastSavedDate: '2023-05-14',
    onChange: nothing,
    onSave: nothing,
    onClose: nothing,
  },
} satisfies Meta<typeof StampSheetView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const New: Story = {};
export const Editing: Story = {
  args: {
    ...filledWith('2023-05-14', 'First time in Paris'),
    lastSavedDate: null,
    onDelete: nothing,
  },
};
export const FutureDate: Story = { args: { ...filledWith('2025-01-02') } };
export const NoteTooLong: Story = {
  args: { ...filledWith('2025-01-01', 'Paris '.repeat(50)) },
};
export const Saving: Story = { args: { busy: true } };
