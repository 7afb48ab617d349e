import type { Meta, StoryObj } from '@storybook/react-vite';
import { QUESTION, REPLY } from '../../../../test-support/chatStoryData';
import { nothing } from '../../../../test-support/storyData';
import { getCountry } from '../../../domain/catalogue';
import { AssistantTabView } from './AssistantTab.view';

const meta = {
  title: 'AssistantTab',
  component: AssistantTabView,
  args: {
    loaded: true,
    messages: [],
    secondsToWait: 0,
    keyboardShown: false,
    subject: {
      country: getCountry('PE'),
      topic: 'bestTime',
      onChooseCountry: nothing,
      onClearCountry: nothing,
      onTopic: nothing,
    },
    onSend: async () => true,
    onRetry: nothing,
    onNewChat: nothing,
    onHistory: nothing,
  },
} satisfies Meta<typeof AssistantTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Typing: Story = {
  args: {
    messages: [{ ...QUESTION, status: 'sending' }],
    awaitedId: QUESTION.id,
  },
};
export const Answered: Story = { args: { messages: [QUESTION, REPLY] } };
export const Failed: Story = {
  args: { messages: [{ ...QUESTION, status: 'failed' }] },
};
export const Offline: Story = {
  args: { messages: [QUESTION, REPLY], hindrance: 'offline' },
};
export const Limited: Story = {
  args: {
    messages: [QUESTION, REPLY],
    hindrance: 'limited',
    secondsToWait: 754,
  },
};
export const NotSetUp: Story = { args: { hindrance: 'notSetUp' } };
