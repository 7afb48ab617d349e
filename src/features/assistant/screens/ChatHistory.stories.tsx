import type { Meta, StoryObj } from '@storybook/react-vite';
import { CONVERSATION } from '../../../../test-support/chatStoryData';
import { nothing } from '../../../../test-support/storyData';
import { ChatHistoryView } from './ChatHistory.view';

const meta = {
  title: 'ChatHistory',
  component: ChatHistoryView,
  args: {
    conversations: [],
    onOpen: nothing,
    onDelete: nothing,
    onBack: nothing,
  },
} satisfies Meta<typeof ChatHistoryView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const WithAChat: Story = { args: { conversations: [CONVERSATION] } };
