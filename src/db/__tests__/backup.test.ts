import fc from 'fast-check';
import { anyDate, holds } from '../../../test-support/properties';
import { planMerge } from '../../domain/backup/merge';
import { readBackup } from '../../domain/backup/read';
import { writeBackup } from '../../domain/backup/write';
import { MESSAGE_STATUSES, titleFor, TOPICS } from '../../domain/chat';
import { firstDayOf, PRECISIONS } from '../../domain/dates';
import { SETTING_CHOICES } from '../../domain/settings';
import { tidy } from '../../domain/text';
import { openDriver } from '../openDriver';
import { openSqliteRepository } from '../sqlite/openSqliteRepository';

const among = choices => fc.constantFrom(...choices);
// Few of each, so that they meet.
const code = among(['FR', 'JP', 'NA', 'PE', 'TW']);
const time = among(['2025-01-01T00:00:00.000Z', '2026-02-03T04:05:06.789Z']);
const text = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 280, size: 'max' }),
    among(['\ufffd.', "'); --", '\\u0000', '🌍'.repeat(280), '007', 'a\nb']),
  )
  .map(typed => tidy(typed) || 'x');

const anyStamp = fc
  .record({
    id: fc.nat(400).map(String),
    countryIso2: code,
    visitDate: fc.oneof(anyDate(), fc.constant('2020-01-01')),
    precision: among(PRECISIONS),
    note: fc.option(text),
    createdAt: time,
    updatedAt: time,
  })
  .map(stamp => ({ ...stamp, visitDate: firstDayOf(stamp) }));

const anyJournal = fc.record({
  stamps: fc.array(anyStamp, { maxLength: 150, size: 'max' }),
  wishes: fc.array(fc.record({ countryIso2: code, addedAt: time })),
  questions: fc.array(
    fc.record({
      id: fc.uuid(),
      conversationId: among(['a', 'b', 'c']),
      role: fc.constant('user'),
      text,
      status: among(MESSAGE_STATUSES),
      countryIso2: fc.option(code),
      topic: fc.option(among(TOPICS)),
      createdAt: time,
    }),
  ),
  settings: fc.record(
    Object.fromEntries(
      Object.entries(SETTING_CHOICES).map(([name, choices]) => [
        name,
        among(choices),
      ]),
    ),
  ),
});

let repository;
beforeEach(async () => {
  repository = await openSqliteRepository(await openDriver());
});
afterEach(() => repository.close());

/** By the writes that the screens use. */
async function enter({ stamps, wishes, questions, settings }) {
  await repository.eraseAll();
  for (const wish of wishes) {
    await repository.addWish(wish);
  }
  await repository.updateSettings(settings);
  for (const stamp of stamps) {
    await repository.saveStamps([stamp]);
  }
  for (const question of questions) {
    const { conversationId, countryIso2, createdAt } = question;
    const title = titleFor(question.text);
    await repository.saveQuestion(
      {
        id: conversationId,
        countryIso2,
        title,
        createdAt,
        updatedAt: createdAt,
      },
      question,
      Date.parse(createdAt),
    );
    if (question.status === 'sent') {
      await repository.saveReply(question.id, {
        ...question,
        id: `to ${question.id}`,
        role: 'assistant',
        countryIso2: null,
        topic: null,
      });
    }
  }
}

/** By the reads that the screens use. */
async function seen() {
  const chats = await repository.readConversations();
  return {
    overview: await repository.readOverview(),
    stamps: await repository.readStamps(),
    chats,
    messages: await Promise.all(
      chats.map(({ id }) => repository.readMessages(id)),
    ),
    settings: await repository.readSettings(),
  };
}

const save = async () =>
  (await writeBackup(await repository.readContents(), new Date())).text;
const restore = async file =>
  repository.saveMerge(
    planMerge(await repository.readContents(), await readBackup(file)),
  );

test('any journal, saved and restored into an empty app, is the same journal', () =>
  holds(
    fc.asyncProperty(anyJournal, async journal => {
      await enter(journal);
      const [before, file] = [await seen(), await save()];
      await repository.eraseAll();
      await restore(file);
      expect(await seen()).toEqual(before);
    }),
    30,
  ));

test('restored into any other, it loses no stamp or message, wishes no visited country, and adds nothing twice', () =>
  holds(
    fc.asyncProperty(anyJournal, anyJournal, async (theirs, ours) => {
      await enter(theirs);
      const [saved, file] = [await seen(), await save()];
      await enter(ours);
      const before = await seen();
      await restore(file);
      const after = await seen();

      const latest = new Map();
      for (const stamp of [...before.stamps, ...saved.stamps]) {
        if (!(latest.get(stamp.id)?.updatedAt >= stamp.updatedAt)) {
          latest.set(stamp.id, stamp);
        }
      }
      expect(new Map(after.stamps.map(stamp => [stamp.id, stamp]))).toEqual(
        latest,
      );
      const ids = (...journals) =>
        new Set(
          journals.flatMap(({ messages }) =>
            messages.flat().map(({ id }) => id),
          ),
        );
      expect(ids(after)).toEqual(ids(before, saved));
      const visited = after.stamps.map(stamp => stamp.countryIso2);
      expect(
        after.overview.wishes.filter(wish =>
          visited.includes(wish.countryIso2),
        ),
      ).toEqual([]);

      await restore(file);
      expect(await seen()).toEqual(after);
    }),
    20,
  ));
