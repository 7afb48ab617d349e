import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing } from '../../../../test-support/storyData';
import type { Precision } from '../../../domain/dates';
import { checkStamp } from '../../../domain/stamp';
import { StampSheetView } from './StampSheet.view';

function filledWith(
  visitDate: string,
  note = '',
  precision: Precision = 'day',
) {
  const fields = { visitDate, precision, note };
  return { fields, check: checkStamp(fields, '2025-01-01') };
}
const editing = { from: 'FR', onMove: nothing, onDelete: nothing };

const meta = {
  title: 'StampSheet',
  component: StampSheetView,
  args: {
    ...filledWith('2025-01-01'),
    codes: ['FR'],
    busy: false,
    lastAdded: { visitDate: '2023-05-14', precision: 'day' },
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
    editing,
  },
};
export const FutureDate: Story = { args: { ...filledWith('2025-01-02') } };
export const NoteTooLong: Story = {
  args: { ...filledWith('2025-01-01', 'Paris '.repeat(50)) },
};
export const Saving: Story = { args: { busy: true } };
export const Moving: Story = { args: { codes: ['MC'], editing } };
export const TripInAMonth: Story = {
  args: {
    ...filledWith('2004-07-01', '', 'month'),
    codes: ['FR', 'BE', 'NL', 'DE', 'CZ', 'AT', 'CH', 'IT'],
    onSaveAndNext: nothing,
  },
};
