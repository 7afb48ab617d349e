import type { Meta, StoryObj } from '@storybook/react-vite';
import { nothing, SOME_STATUSES } from '../../../../test-support/storyData';
import { CountryChooserView } from './CountryChooser.view';

const meta = {
  title: 'CountryChooser',
  component: CountryChooserView,
  args: { statuses: SOME_STATUSES, onChoose: nothing, onBack: nothing },
} satisfies Meta<typeof CountryChooserView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const All: Story = {};
