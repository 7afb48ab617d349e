import type { Meta, StoryObj } from '@storybook/react-vite';
import { LoadingSign } from './LoadingSign';

const meta = {
  title: 'LoadingSign',
  component: LoadingSign,
} satisfies Meta<typeof LoadingSign>;
export default meta;

export const Opening: StoryObj<typeof meta> = {};
