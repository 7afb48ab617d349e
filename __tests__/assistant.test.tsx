import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import {
  button,
  changeDevice,
  launchApp,
  openCountry,
  openTab,
  press,
  restartApp,
  stampCountry,
  swipeAway,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { disk } from '../test-support/nativeSqlite';

const FAILED = "The assistant couldn't answer — try again";
const HOUR = 3_600_000;
const questions = () => textsOfAll('message-user');
const replies = () => textsOfAll('message-assistant');
const lastRequest = () => JSON.parse(fetch.mock.lastCall[1].body);

async function ask(text) {
  await type('Message', text);
  await press('Send');
}

/** Holds the next reply until the function that this returns is called. */
function holdReply() {
  let answer;
  fetch.mockImplementationOnce(
    () => new Promise(resolve => (answer = resolve)),
  );
  return () => {
    answer(new Response('{"text":"<b>Late</b> reply"}'));
    return wait();
  };
}

async function reopen() {
  await restartApp();
  await openTab('Assistant');
}

beforeEach(async () => {
  await launchApp();
  await openTab('Assistant');
});

test('check 9: offline, the input is off and old chats stay readable', async () => {
  await ask('Is Peru safe?');
  await changeDevice({ online: false });
  await reopen();
  expect(
    screen.getByText('Assistant needs an internet connection'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
  await press('New chat');
  await press('History');
  await press(screen.getByTestId('chat'));
  expect(questions()).toEqual(['Is Peru safe?']);

  await changeDevice({ online: true });
  expect(
    screen.queryByText('Assistant needs an internet connection'),
  ).toBeNull();
  expect(screen.getByLabelText('Message')).toBeEnabled();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('check 10: a reply that takes 35 s fails at 30, and Retry reuses the message', async () => {
  await changeDevice({ relayMode: 'delay' });
  await ask('Best time to visit Peru?');
  await wait(29_000);
  expect(screen.getByText('The assistant is typing')).toBeOnTheScreen();
  await wait(1000);
  expect(disk.run('SELECT status FROM messages')).toEqual([
    { status: 'failed' },
  ]);

  await changeDevice({ relayMode: 'instant' });
  await press('Retry');
  await wait(10_000);
  expect(questions()).toEqual(['Best time to visit Peru?']);
  expect(replies()).toEqual([
    expect.stringMatching(/sample.* Check visa rules with official sources$/),
  ]);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test.each(['refusal', 'network'])(
  'a %s failure says that the assistant could not answer',
  async relayMode => {
    await changeDevice({ relayMode });
    await ask('Hello');
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    expect(button('Retry')).toBeEnabled();
  },
);

test('the request holds exactly the contract: no note, id or date', async () => {
  expect(screen.getByText(/Your notes never are/)).toBeOnTheScreen();
  await stampCountry('FR', '2023-05-14', 'private note');
  await openCountry('JP');
  await press('Add to wish list');
  await press('Back');
  await openTab('Profile');
  await press('简体中文');
  await openTab('助手');
  await press('选择国家/地区');
  await type('搜索国家/地区', '秘鲁');
  await press(screen.getByTestId('country-PE'));
  await press('签证');
  await press('去秘鲁需要签证吗？');

  const [[url, { method, headers }], ...more] = fetch.mock.calls;
  expect([url, method, headers, more]).toEqual([
    'https://relay.test/assistant',
    'POST',
    { 'Content-Type': 'application/json' },
    [],
  ]);
  expect(lastRequest()).toEqual({
    country: 'Peru',
    topic: 'visa',
    messages: [{ role: 'user', text: '去秘鲁需要签证吗？' }],
    language: 'zh-Hans',
    visited: ['FR'],
    wish: ['JP'],
  });
});

test('"Ask assistant" starts a chat about that country', async () => {
  await ask('An older chat');
  await openCountry('PE');
  await press('Ask assistant');
  await press('Best time');
  await press('Best time to visit Peru?');
  expect(lastRequest()).toMatchObject({
    country: 'Peru',
    messages: [{ text: 'Best time to visit Peru?' }],
  });
});

test('the last 10 messages go, with the new one and without failed ones', async () => {
  for (const n of [1, 2, 3, 4, 5, 6, 7]) {
    await changeDevice({ relayMode: n === 6 ? 'refusal' : 'instant' });
    await ask(`Q${n}`);
  }
  expect(lastRequest()).toMatchObject({ country: null, topic: null });
  expect(
    lastRequest().messages.map(m => (m.role === 'user' ? m.text : 'A')),
  ).toEqual(['A', 'Q2', 'A', 'Q3', 'A', 'Q4', 'A', 'Q5', 'A', 'Q7']);
});

test('a message left sending by a closed app has failed', async () => {
  holdReply();
  await ask('Hello');
  await reopen();
  await press('Retry');
  expect([questions().length, replies().length]).toEqual([1, 1]);
});

test('a reply goes to its own chat, as plain text', async () => {
  const answer = holdReply();
  await ask('First');
  await press('New chat');
  await answer();
  expect(replies()).toEqual([]);
  await press('History');
  await press(screen.getByTestId('chat'));
  expect(screen.getByText('<b>Late</b> reply')).toBeOnTheScreen();
});

test.each([
  [
    'deleted',
    async () => {
      await press('History');
      await swipeAway('First');
      await press('Delete');
    },
  ],
  [
    'erased',
    async () => {
      await openTab('Profile');
      for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
        await press(name);
      }
    },
  ],
])('a reply to a chat that was %s is dropped', async (_how, remove) => {
  const answer = holdReply();
  await ask('First');
  await remove();
  await answer();
  expect(
    disk.run('SELECT id FROM messages UNION SELECT id FROM conversations'),
  ).toEqual([]);
});

test('a question that cannot be stored is not sent, and stays in the field', async () => {
  disk.failing = /INTO messages/;
  await ask('Hello');
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
  disk.failing = null;
  await press('Send');
  expect(questions()).toEqual(['Hello']);
});

test('what is typed during a slow write is kept', async () => {
  let release;
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await ask('Hello');
  await type('Message', 'And another thing');
  release();
  await wait();
  await press('Send');
  expect(questions().sort()).toEqual(['And another thing', 'Hello']);
});

test('a message over 4,000 code points is blocked with a counter', async () => {
  await type('Message', '旅'.repeat(4001));
  expect(screen.getByText('4001 / 4000')).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();
});

describe('the hourly limit', () => {
  beforeEach(async () => {
    await changeDevice({ relayMode: 'refusal' });
    await ask('Hello');
    jest.setSystemTime(Date.now() + 600_000);
    for (let retries = 0; retries < 19; retries++) {
      await press('Retry');
    }
  });

  test('counts retries, outlasts the chat and a restart, and slides', async () => {
    expect(button('Retry')).toBeDisabled();
    await press('History');
    await press('Delete chat: Hello');
    await press('Delete');
    await reopen();
    await type('Message', 'The 21st');
    expect(button('Send')).toBeDisabled();
    expect(screen.getByRole('timer')).toHaveTextContent(
      /Try again in (50:00|49:5\d)/,
    );

    jest.setSystemTime(Date.now() + 50 * 60_000);
    await wait(1000);
    await press('Send');
    expect(fetch).toHaveBeenCalledTimes(21);
    expect(screen.getByRole('timer')).toHaveTextContent(
      /Try again in (10:0|9:5)/,
    );
  });

  test('a clock set back a day blocks for an hour at most', async () => {
    jest.setSystemTime(Date.now() - 24 * HOUR);
    await reopen();
    expect(screen.getByRole('timer')).toHaveTextContent(/60:00|59:59/);
    jest.setSystemTime(Date.now() + HOUR);
    await reopen();
    expect(button('Retry')).toBeEnabled();
  });
});
