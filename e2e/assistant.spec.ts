import {
  startTestProvider,
  TEST_REPLY,
  sends,
} from '../relay/__tests__/support/testProvider';
import { startRelay } from '../relay/start';
import { TRAVELLER } from '../scripts/sampleJournal';
import {
  button,
  expect,
  openTab,
  openWith,
  shown,
  swipeAway,
  test,
} from './support/app';
import { RELAY_PORT, RELAY_SITE_PORT } from './support/ports';

const FAILED = "The assistant couldn't answer — try again";
const field = page => page.getByLabel('Message');

test('check 9: offline, the input is off and old chats stay readable', async ({
  page,
  context,
}) => {
  await openWith(page, TRAVELLER);
  await expect(page.getByTestId('world-map')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Assistant');
  await expect(page.getByRole('alert')).toHaveText(
    'Assistant needs an internet connection',
  );
  await expect(field(page)).toBeDisabled();
  await expect(page.getByTestId('message-user')).toHaveText(
    'Best time to visit Peru?',
  );

  await context.setOffline(false);
  await expect(field(page)).toBeEditable();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('check 10: a reply that takes 35 s fails at 30, and Retry gets one', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/assistant');
  await page.evaluate(() =>
    localStorage.setItem('ASSISTANT_STAND_IN', 'delay'),
  );
  await field(page).fill('Best time to visit Peru?');
  await button(page, 'Send').tap();
  await expect(shown(page, 'The assistant is typing')).toBeVisible();
  await expect(field(page)).toHaveValue('');
  await page.clock.runFor(30_000);
  await expect(shown(page, FAILED)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('ASSISTANT_STAND_IN'));
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('message-assistant')).toContainText(
    'This is a sample reply',
  );
  await expect(page.getByTestId('message-user')).toHaveCount(1);
});

test('Enter sends, and the latest reply stays in view', async ({ page }) => {
  await page.goto('/assistant');
  for (let n = 1; n <= 7; n++) {
    await field(page).fill(`Question ${n}`);
    await expect(button(page, 'Send')).toBeEnabled();
    await page.keyboard.press('Enter');
    await expect(
      shown(page, `Question ${n}`).and(page.locator('div')),
    ).toBeInViewport();
    await expect(field(page)).toHaveValue('');
  }
  await expect(field(page)).toBeFocused();
});

test.describe('a long chat', () => {
  const lines = name =>
    Array.from({ length: 60 }, (_, n) => `${name}, line ${n}`).join('\n');
  const chatOf = name => ({
    iso2: 'PE',
    messages: ['Hello', lines('Older'), `Ask ${name}`, lines(name)],
  });
  const scrollUp = page =>
    page
      .getByTestId('transcript')
      .evaluate(list => (list.scrollTop = list.scrollHeight));

  /** That the bubble's first line is just inside the top of the list. */
  const expectFromItsStart = (page, text) =>
    expect
      .poll(async () => {
        const list = await page.getByTestId('transcript').boundingBox();
        const bubble = await page
          .getByTestId(/^message-/)
          .filter({ hasText: text })
          .boundingBox();
        // Neither has a box while History still covers the chat.
        return list && bubble && Math.round(bubble.y - list.y);
      })
      .toBe(16);

  test('shows its newest message from the first line, wherever it was scrolled', async ({
    page,
  }) => {
    const chats = [chatOf('First'), chatOf('Second')];
    await openWith(page, { chats }, '/assistant');
    await expectFromItsStart(page, 'Second, line 0');
    await scrollUp(page);
    await page.getByTestId('tab-Assistant').tap();
    await expectFromItsStart(page, 'Second, line 0');

    await scrollUp(page);
    await button(page, 'History').tap();
    await page.getByTestId('chat').filter({ hasText: 'Hello' }).nth(1).tap();
    await expectFromItsStart(page, 'First, line 0');

    await page.evaluate(() =>
      localStorage.setItem('ASSISTANT_STAND_IN', 'refusal'),
    );
    for (const text of ['One', 'Two']) {
      await scrollUp(page);
      await field(page).fill(text);
      await button(page, 'Send').tap();
      await expect(
        page.getByTestId('message-user').filter({ hasText: text }),
      ).toBeInViewport({ ratio: 1 });
    }
    await expect(button(page, 'Retry')).toHaveCount(2);

    await page.evaluate(() => localStorage.removeItem('ASSISTANT_STAND_IN'));
    await page
      .getByTestId('transcript')
      .evaluate(list => (list.scrollTop = 90));
    await button(page, 'Retry').last().tap();
    await expect(shown(page, /This is a sample reply/)).toBeInViewport({
      ratio: 1,
    });
  });
});

test('swiping a chat in the history deletes it', async ({ page }) => {
  await openWith(page, TRAVELLER, '/assistant');
  await button(page, 'History').tap();
  await swipeAway(page, page.getByTestId('chat'));
  await button(page, 'Delete').tap();
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(shown(page, 'Ask about your next trip')).toBeVisible();
});

test.describe('with a relay', () => {
  const site = `http://127.0.0.1:${RELAY_SITE_PORT}`;
  test.use({
    baseURL: site,
    allowedOrigins: [`http://127.0.0.1:${RELAY_PORT}`],
  });

  test('a question goes from the app through the relay to a provider, and back', async ({
    page,
  }) => {
    const provider = await startTestProvider();
    const relay = await startRelay(
      {
        RELAY_PROVIDER_URL: provider.url,
        RELAY_PROVIDER_KEY: 'test-key',
        RELAY_MODEL: 'test-model',
        RELAY_PORT: String(RELAY_PORT),
        RELAY_ALLOWED_ORIGINS: site,
        RELAY_DAILY_LIMIT: '1',
      },
      () => {},
    );
    try {
      provider.next(sends(500, { error: { message: 'Provider text' } }));
      await openWith(page, TRAVELLER, '/country/PE');
      await button(page, 'Ask assistant').tap();
      await button(page, 'Best time').tap();
      await button(page, 'Best time to visit Peru?').tap();
      await expect(shown(page, FAILED)).toBeVisible();
      await button(page, 'Retry').tap();
      await expect(shown(page, TEST_REPLY)).toBeVisible();

      const prompt = JSON.stringify(provider.calls[1].body.messages);
      expect(prompt).toMatch(/Japan.*Best time to visit Peru\?/);
      expect(prompt).not.toMatch(/Inca Trail|2024-/);

      await field(page).fill('And Chile?');
      await button(page, 'Send').tap();
      await expect(page.getByRole('timer')).toHaveText(
        /reached its limit\. Try again in 2[34]:\d\d:\d\d/,
      );
    } finally {
      await relay.close();
      await provider.close();
    }
  });
});
