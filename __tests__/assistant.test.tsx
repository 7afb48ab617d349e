import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import {
  allInOrder,
  button,
  changeDevice,
  launchApp,
  openCountry,
  openTab,
  press,
  restartApp,
  stampCountry,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { swipeAway } from '../test-support/swipe';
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

async function choose(selector, iso2) {
  await press(selector);
  await type('Search countries', iso2);
  await press(screen.getByTestId(`country-${iso2}`));
}

async function openChat(place) {
  await press('History');
  await press(allInOrder('chat')[place]);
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

test('the last 10 messages go, as the traveller sees them, failed ones too', async () => {
  for (const n of [1, 2, 3, 4, 5, 6, 7]) {
    await changeDevice({ relayMode: n === 6 ? 'refusal' : 'instant' });
    await ask(`Q${n}`);
  }
  expect(lastRequest()).toMatchObject({ country: null, topic: null });
  expect(
    lastRequest().messages.map(m => (m.role === 'user' ? m.text : 'A')),
  ).toEqual(['Q2', 'A', 'Q3', 'A', 'Q4', 'A', 'Q5', 'A', 'Q6', 'Q7']);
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
    await changeDevice({ relayMode: 'instant' });
    for (let more = 0; more < 19; more++) {
      await ask('Again');
    }
  });

  test('outlasts the chat and a restart, and slides', async () => {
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
    await type('Message', 'The 21st');
    expect(button('Send')).toBeEnabled();
  });
});

test('retries use none of the 20 messages, and the 20th can be retried', async () => {
  await changeDevice({ relayMode: 'network' });
  await ask('Hello');
  for (let retries = 0; retries < 3; retries++) {
    await press('Retry');
  }
  expect(disk.run('SELECT * FROM sends')).toHaveLength(1);

  for (let more = 0; more < 19; more++) {
    disk.run('INSERT INTO sends VALUES (?)', new Date().toISOString());
  }
  await changeDevice({ relayMode: 'instant' });
  await reopen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  await press('Retry');
  expect(replies()).toHaveLength(1);
});

test("a relay's 429 shows its countdown, and Retry waits for it", async () => {
  fetch.mockResolvedValueOnce(
    new Response('{"error":"Daily limit"}', {
      status: 429,
      headers: { 'Retry-After': '7265' },
    }),
  );
  await ask('Hello');
  expect(screen.getByRole('timer')).toHaveTextContent(
    'The assistant has reached its limit. Try again in 2:01:05',
  );
  await type('Message', 'Still there?');
  expect(button('Retry')).toBeDisabled();
  expect(button('Send')).toBeDisabled();

  jest.setSystemTime(Date.now() + 7_264_000);
  await wait(1000);
  expect(screen.queryByRole('timer')).toBeNull();
  await press('Retry');
  expect(replies()).toHaveLength(1);
});

describe("a question's country and topic", () => {
  const PERU = 'Best time to visit Peru?';
  beforeEach(async () => {
    await changeDevice({ relayMode: 'refusal' });
    await choose('Choose a country', 'PE');
    await press('Best time');
    await press(PERU);
  });

  test.each([
    ['a restart', reopen],
    [
      'clearing the country and choosing another topic',
      async () => {
        await press('Clear country');
        await press('Visa');
      },
    ],
    [
      'asking about Japan',
      async () => {
        await choose('Peru', 'JP');
        await ask('And Japan?');
        await openChat(1);
      },
    ],
  ])('are what Retry sends after %s', async (_after, meanwhile) => {
    const first = lastRequest();
    await meanwhile();
    fetch.mockClear();
    await press('Retry');
    expect(first).toMatchObject({ country: 'Peru', topic: 'bestTime' });
    expect(lastRequest()).toEqual(first);
  });

  test('the topic is for that question alone, and the country stays', async () => {
    expect(button('Best time')).not.toBeSelected();
    await ask('And the food?');
    expect(lastRequest()).toMatchObject({
      country: 'Peru',
      topic: null,
      messages: [{ text: PERU }, { text: 'And the food?' }],
    });
  });

  test('another country starts a new chat, even after clearing this one', async () => {
    await press('Clear country');
    await ask('Anywhere else?');
    await choose('Choose a country', 'JP');
    expect(questions()).toEqual([]);
    await ask('And Japan?');
    await press('History');
    expect(textsOfAll('chat')).toEqual([
      expect.stringMatching(/^And Japan\? Japan/),
      expect.stringMatching(/^Best time to visit Peru\? Peru/),
    ]);
  });

  test('the same country goes on with the chat', async () => {
    await choose('Peru', 'PE');
    expect(questions()).toEqual([PERU]);
  });

  test.each([
    ['chat', () => press('New chat')],
    ['country', () => choose('Peru', 'JP')],
  ])(
    'a half-typed question stays behind in a change of %s',
    async (_of, leave) => {
      await type('Message', 'Half a th');
      await leave();
      expect(button('Send')).toBeDisabled();
      expect(screen.queryByDisplayValue('Half a th')).toBeNull();
      await openChat(0);
      expect(screen.getByDisplayValue('Half a th')).toBeOnTheScreen();
    },
  );
});

test('a question typed before its country is chosen is kept', async () => {
  await type('Message', 'Is it safe?');
  await choose('Choose a country', 'PE');
  await press('Send');
  expect(lastRequest()).toMatchObject({
    country: 'Peru',
    messages: [{ text: 'Is it safe?' }],
  });
});

test('a reply that cannot be stored says so, and Retry stores it without asking again', async () => {
  const answer = holdReply();
  await ask('Hello');
  disk.failing = /INTO messages/;
  await answer();
  // The toast, and the line beside Retry.
  expect(screen.getAllByText("Couldn't save — try again")).toHaveLength(2);
  expect(screen.queryByText(FAILED)).toBeNull();

  disk.failing = null;
  await press('Retry');
  expect(screen.getByText('<b>Late</b> reply')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('questions sent during an 11 s write are each stored, counted and answered', async () => {
  let release;
  disk.holdCommit = new Promise(resolve => (release = resolve));
  await ask('First');
  await wait(11_000);
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
  await press('New chat');
  await ask('Second');
  await type('Message', 'Third');
  release();
  await wait();
  await press('Send');

  expect(
    disk.run(
      "SELECT text FROM messages WHERE role = 'user' AND status = 'sent'",
    ),
  ).toEqual([{ text: 'First' }, { text: 'Second' }, { text: 'Third' }]);
  expect(disk.run('SELECT * FROM sends')).toHaveLength(3);
  await openChat(1);
  expect(button('Send')).toBeDisabled();
});

test('stored rows that it does not know are skipped, and kept', async () => {
  await ask('From a newer app');
  await press('New chat');
  await ask('Hello');
  disk.run("UPDATE conversations SET countryIso2 = 'XJ' WHERE seq = 1");
  disk.run("UPDATE messages SET role = 'tool' WHERE role = 'assistant'");
  disk.run("UPDATE sends SET sentAt = 'soon'");
  await reopen();
  expect([questions(), replies()]).toEqual([['Hello'], []]);
  await ask('More');
  await press('History');
  expect(textsOfAll('chat')).toHaveLength(1);
  expect(disk.run('SELECT id FROM messages')).toHaveLength(6);
});
