import * as strings from '../../src/i18n/strings';
import { LANGUAGES } from '../../src/domain/language';
import { button, expect, openTab } from './app';

/** Walks every screen, sheet and dialog of a journal that has stamps and a chat, and stops at each. */
export async function visitEveryScreen(page, language, inspect) {
  const {
    assistant,
    common,
    countries,
    credits,
    map,
    picker,
    profile,
    stamps,
    tab,
    topic,
  } = strings;
  const say = phrase => phrase[LANGUAGES.indexOf(language)];
  const tap = phrase => button(page, say(phrase)).tap();
  const stop = async (name, ready) => {
    await expect(ready).toBeVisible();
    await inspect(name);
  };

  await stop('Map', button(page, say(map.surpriseMe)));
  await tap(map.surpriseMe);
  await stop(
    'Random Picker',
    button(page, say(common.addWish)).or(button(page, say(common.removeWish))),
  );
  await tap(picker.details);
  await stop('Country Detail, unvisited', page.getByText(say(stamps.none)));
  await tap(common.back);

  await openTab(page, say(tab.Countries));
  await stop(
    'Countries',
    page.getByTestId('country-list').getByRole('button').first(),
  );
  await page.getByLabel(say(countries.search)).fill('qqq');
  await stop('Countries, no match', button(page, say(countries.clearFilters)));
  await page.getByLabel(say(countries.search)).fill('saint');
  await stop('Countries, long names', page.getByTestId('country-VC'));
  await page.getByLabel(say(countries.search)).fill('france');
  await page.getByTestId('country-FR').tap();
  await stop('Country Detail', page.getByTestId('stamp').first());
  await page.getByTestId('stamp').first().tap();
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
  await tap(credits.title);
  await stop('Credits', page.getByText(say(credits.borders)));
  await tap(common.back);
  await tap(profile.erase);
  await stop('Erase dialog', button(page, say(profile.eraseContinue)));
}
