import type { Meta, StoryObj } from '@storybook/react-vite';
import { QUESTION, REPLY } from '../../../../test-support/chatStoryData';
import { nothing } from '../../../../test-support/storyData';
import { getCountry } from '../../../domain/catalogue';
import type { Message } from '../../../domain/chat';
import { AssistantTabView } from './AssistantTab.view';

const transcriptOf = (messages: Message[], more = {}) => ({
  messages,
  unsavedReplies: {},
  onRetry: nothing,
  ...more,
});
const answered = transcriptOf([QUESTION, REPLY]);
const unanswered: Message[] = [{ ...QUESTION, status: 'sending' }];

const meta = {
  title: 'AssistantTab',
  component: AssistantTabView,
  args: {
    chatId: QUESTION.conversationId,
    transcript: transcriptOf([]),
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
    onNewChat: nothing,
    onHistory: nothing,
  },
} satisfies Meta<typeof AssistantTabView>;
export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Typing: Story = {
  args: { transcript: transcriptOf(unanswered, { awaitedId: QUESTION.id }) },
};
export const Answered: Story = { args: { transcript: answered } };
export const Failed: Story = { args: { transcript: transcriptOf(unanswered) } };
export const ReplyNotSaved: Story = {
  args: {
    transcript: transcriptOf(unanswered, {
      unsavedReplies: { [QUESTION.id]: REPLY.text },
    }),
  },
};
export const Offline: Story = {
  args: { transcript: answered, hindrance: 'offline' },
};
export const Limited: Story = {
  args: { transcript: answered, hindrance: 'limited', secondsToWait: 754 },
};
export const RelayLimited: Story = {
  args: {
    transcript: transcriptOf(unanswered),
    hindrance: 'relayLimited',
    secondsToWait: 45_754,
  },
};
export const NotSetUp: Story = { args: { hindrance: 'notSetUp' } };
