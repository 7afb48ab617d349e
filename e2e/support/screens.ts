import * as strings from '../../src/i18n/strings';
import { LANGUAGES } from '../../src/domain/language';
import { button, expect, openTab } from './app';

const LANGUAGE_NAMES = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

/** Walks every screen, sheet and dialog of a journal that has stamps and a chat, and stops at each. */
export async function visitEveryScreen(page, language, inspect) {
  const {
    assistant,
    backup,
    common,
    countries,
    credits,
    journal,
    map,
    picker,
    profile,
    stamps,
    tab,
    topic,
    trip,
  } = strings;
  const say = phrase => phrase[LANGUAGES.indexOf(language)];
  const tap = phrase => button(page, say(phrase)).tap();
  const stop = async (name, ready) => {
    await expect(ready).toBeVisible();
    await inspect(name);
  };

  await stop('Map', button(page, say(map.surpriseMe)));
  await tap(trip.start);
  await stop('Map, selecting', button(page, say(trip.continue)));
  await tap(common.cancel);
  await tap(map.surpriseMe);
  await stop(
    'Random Picker',
    button(page, say(common.addWish)).or(button(page, say(common.removeWish))),
  );
  await tap(picker.details);
  await stop('Country Detail, unvisited', page.getByText(say(stamps.none)));
  await tap(common.back);
  await tap(common.close);

  await openTab(page, say(tab.Countries));
  await stop(
    'Countries',
    page.getByTestId('country-list').getByRole('button').first(),
  );
  await page.getByLabel(say(countries.search)).fill('qqq');
  await stop('Countries, no match', button(page, say(countries.clearFilters)));
  await page.getByLabel(say(countries.search)).fill('saint');
  await stop('Countries, long names', page.getByTestId('country-VC'));
  await tap(trip.selectLabel);
  for (const iso2 of ['KN', 'LC']) {
    await page.getByTestId(`country-${iso2}`).tap();
  }
  await stop('Countries, selecting', button(page, say(trip.continue)));
  await tap(trip.continue);
  await stop('Trip Sheet', page.getByTestId('trip-countries'));
  await tap(stamps.month);
  await stop('Trip Sheet, by month', page.getByLabel(say(stamps.yearField)));
  await tap(stamps.save);
  await stop('Toast with a second line', page.getByRole('alert'));
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByLabel(say(countries.search)).fill('france');
  await page.getByTestId('country-FR').tap();
  await stop('Country Detail', page.getByTestId('stamp').first());
  await page.getByTestId('stamp').first().tap();
  await tap(stamps.move);
  await stop(
    'Move a stamp',
    page.getByRole('heading', { name: say(stamps.move) }),
  );
  await tap(common.back);
  await page.getByLabel(say(stamps.date)).fill('2999-01-01');
  await stop('Stamp Sheet', page.getByRole('alert'));
  await tap(common.close);
  await stop('Discard dialog', button(page, say(stamps.discard)));
  await tap(stamps.discard);
  await tap(common.back);

  await openTab(page, say(tab.Assistant));
  await tap(topic.visa);
  await stop('Assistant', page.getByTestId('message-assistant'));
  await tap(assistant.history);
  await stop('History', page.getByTestId('chat'));
  await tap(common.back);
  await tap(assistant.newChat);
  await page.context().setOffline(true);
  await stop(
    'Assistant, empty and offline',
    page.getByText(say(assistant.offline)),
  );
  await page.context().setOffline(false);
  await tap(assistant.chooseCountry);
  await stop(
    'Country chooser',
    page.getByRole('heading', { name: say(assistant.chooseCountry) }),
  );
  await tap(common.back);

  await openTab(page, say(tab.Stats));
  await stop('Stats', page.getByTestId('world-percent'));
  await openTab(page, say(tab.Profile));
  await stop('Profile', page.getByTestId('recent-stamp').first());
  await tap(journal.title);
  await stop('All stamps', page.getByTestId('journal-stamp').first());
  await tap(common.back);
  const download = page.waitForEvent('download');
  await tap(backup.save);
  const file = await (await download).path();
  await tap(credits.title);
  await stop('Credits', page.getByText(say(credits.borders)));
  await tap(common.back);
  await tap(profile.erase);
  await stop('Erase dialog', button(page, say(profile.eraseContinue)));
  await tap(profile.eraseContinue);
  await stop('Erase dialog, again', button(page, say(profile.eraseConfirm)));
  await tap(profile.eraseConfirm);
  // An erase also puts the language back.
  await expect(page.getByTestId('recent-stamp')).toHaveCount(0);
  await button(page, LANGUAGE_NAMES[language]).tap();
  await stop('Profile, empty', button(page, say(backup.restoreOffer)));
  page.once('filechooser', chooser => chooser.setFiles(file));
  await tap(backup.restoreOffer);
  await stop('Restore dialog', button(page, say(backup.restoreConfirm)));
}
