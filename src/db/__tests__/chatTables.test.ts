import { openDriver } from '../openDriver';
import { openSqliteRepository } from '../sqlite/openSqliteRepository';

const HOUR = 3_600_000;
const at = hour => `2026-01-01T0${hour}:00:00.000Z`;
const chat = (id, more = {}) => ({
  id,
  countryIso2: null,
  title: id,
  createdAt: at(0),
  updatedAt: at(0),
  ...more,
});
const message = (id, conversationId, more = {}) => ({
  id,
  conversationId,
  role: 'user',
  text: id,
  status: 'sending',
  countryIso2: null,
  topic: null,
  createdAt: at(0),
  ...more,
});
const outline = messages => messages.map(m => `${m.id} ${m.status}`);

let driver;
let repository;
beforeEach(async () => {
  driver = await openDriver();
  repository = await openSqliteRepository(driver);
});
afterEach(() => driver.close());

test('a retried question moves to the end, and its reply follows it', async () => {
  const retried = message('q1', 'c');
  await repository.saveQuestion(chat('c'), retried, 1000);
  await repository.markFailed('q1');
  await repository.saveQuestion(
    chat('other', { updatedAt: at(2) }),
    message('x', 'other'),
  );
  await repository.saveQuestion(
    chat('c', { title: 'ignored', countryIso2: 'PE' }),
    message('q2', 'c'),
    2000,
  );
  await repository.markFailed('q2');
  await repository.saveQuestion(chat('c'), retried);
  await repository.saveReply(
    'q1',
    message('r', 'c', { role: 'assistant', status: 'sent', createdAt: at(3) }),
  );
  expect(outline(await repository.readMessages('c'))).toEqual([
    'q2 failed',
    'q1 sent',
    'r sent',
  ]);
  expect(outline(await repository.readMessagesFrom(retried))).toEqual([
    'q1 sent',
    'r sent',
  ]);
  expect(await repository.readConversations()).toEqual([
    chat('c', { countryIso2: 'PE', updatedAt: at(3) }),
    chat('other', { updatedAt: at(2) }),
  ]);
  expect(await repository.readSends()).toEqual([1000, 2000]);
});

test('deleting a chat takes its messages and any late reply, and leaves the sends', async () => {
  await repository.saveQuestion(chat('c'), message('q', 'c'), 5);
  await repository.deleteConversation('c');
  await repository.saveReply('q', message('r', 'c'));
  expect(await repository.readConversations()).toEqual([]);
  expect(await repository.readMessages('c')).toEqual([]);
  expect(await repository.readSends()).toEqual([5]);
});

test('a send drops those over an hour old, and brings future ones back', async () => {
  const send = hours =>
    repository.saveQuestion(chat('c'), message('q', 'c'), hours * HOUR);
  await send(1);
  await send(9);
  await send(3);
  expect(await repository.readSends()).toEqual([3 * HOUR, 3 * HOUR]);
});
