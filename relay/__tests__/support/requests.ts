import {
  HISTORY_LIMIT,
  MESSAGE_LIMIT,
  type AssistantRequest,
} from '../../../src/api/contract';
import { COUNTRIES } from '../../../src/domain/catalogue';

export const QUESTION: AssistantRequest = {
  country: 'Peru',
  topic: 'bestTime',
  messages: [{ role: 'user', text: 'Best time to visit Peru?' }],
  language: 'en',
  visited: ['FR'],
  wish: ['JP'],
};

/** A full history of full messages, and every country. */
export const largestRequest = (character = '𠮷'): AssistantRequest => ({
  ...QUESTION,
  messages: Array.from({ length: HISTORY_LIMIT }, (_, index) => ({
    role: index % 2 ? 'user' : 'assistant',
    text: character.repeat(MESSAGE_LIMIT),
  })),
  visited: COUNTRIES.map(country => country.iso2),
  wish: [],
});
