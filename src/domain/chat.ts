export const TOPICS = [
  'bestTime',
  'visa',
  'customs',
  'budget',
  'attractions',
  'itinerary',
] as const;
export type Topic = (typeof TOPICS)[number];

export const ROLES = ['user', 'assistant'] as const;
export type Role = (typeof ROLES)[number];

/** In code points. */
export const MESSAGE_LIMIT = 4000;
export const TITLE_LIMIT = 60;
/** How many messages go with a question, the question included. */
export const HISTORY_LIMIT = 10;

export interface Conversation {
  id: string;
  countryIso2: string | null;
  title: string;
  createdAt: string;
  updatedAt: string;
}

export interface Message {
  id: string;
  conversationId: string;
  role: Role;
  text: string;
  status: 'sending' | 'sent' | 'failed';
  createdAt: string;
}
