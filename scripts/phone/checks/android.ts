import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../../src/domain/language';
import { ANDROID_MAIN, ANDROID_RES, inProject, readText } from '../paths';
import { linkedLibraries } from './autolinking';
import { assertContains, FONTS, identity } from './identity';
import { xmlElements } from './xml';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const GRADLE = 'android/app/build.gradle';
const KOTLIN = `${ANDROID_MAIN}/java/${identity.id.replaceAll('.', '/')}`;

const application = () => xmlElements(MANIFEST, 'manifest/application')[0];
const activity = () =>
  xmlElements(MANIFEST, 'manifest/application/activity')[0];

const resourceFiles = () =>
  readdirSync(inProject(ANDROID_RES), { recursive: true, encoding: 'utf8' })
    .filter(file => path.extname(file))
    .map(file => `${ANDROID_RES}/${file}`);

/** The names that a file defines, as `type/name`. */
function resourcesIn(file: string) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(file).name}`];
  }
  return ['bool', 'color', 'string', 'style'].flatMap(tag =>
    xmlElements(file, `resources/${tag}`).map(({ name }) => `${tag}/${name}`),
  );
}

export const androidChecks = {
  'name, id and version are ours'() {
    assertContains(GRADLE, `applicationId "${identity.id}"`);
    assertContains(GRADLE, `versionName "${identity.version}"`);
    assertContains(`${KOTLIN}/MainActivity.kt`, `"${identity.component}"`);
    assertContains(
      `${ANDROID_RES}/values/strings.xml`,
      `>${identity.displayName}<`,
    );
  },

  'only network permissions remain once the libraries add theirs'() {
    const requests = Object.values(linkedLibraries())
      .map(
        lib =>
          `${lib.platforms.android?.sourceDir}/src/main/AndroidManifest.xml`,
      )
      .filter(existsSync)
      .concat(MANIFEST)
      .flatMap(file => xmlElements(file, 'manifest/uses-permission'));
    const held = new Set(requests.map(request => request['android:name']));
    requests
      .filter(request => request['tools:node'] === 'remove')
      .forEach(request => held.delete(request['android:name']));
    assert.deepEqual([...held].sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  },

  'nothing goes to a cloud backup, and the database moves in a direct transfer'() {
    assert.equal(application()['android:allowBackup'], 'false');
    const rules = application()['android:dataExtractionRules'];
    assert.ok(rules, 'The manifest names no data extraction rules.');
    const listed = (route: string) =>
      xmlElements(
        `${ANDROID_RES}/${rules.slice(1)}.xml`,
        `data-extraction-rules/${route}`,
      ).map(rule => `${rule.domain}:${rule.path}`);
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.ok(
        listed('cloud-backup/exclude').includes(`${domain}:.`),
        `A cloud backup takes ${domain}`,
      );
    }
    assert.deepEqual(listed('device-transfer/include'), ['database:.']);
    assert.deepEqual(listed('device-transfer/exclude'), []);
  },

  'a release has no debug key and no plain HTTP'() {
    assert.doesNotMatch(
      readText(GRADLE),
      /signingConfigs\W+(\w+\W+)?debug|debug\.keystore/,
    );
    // React Native's Gradle plugin sets this to false in a release.
    assert.equal(
      application()['android:usesCleartextTraffic'],
      '${usesCleartextTraffic}',
    );
  },

  'the activity handles restoring, back, the keyboard and rotation'() {
    assertContains(`${KOTLIN}/MainActivity.kt`, '= RNScreensFragmentFactory()');
    assertContains('android/gradle.properties', 'edgeToEdgeEnabled=true');
    assert.equal(application()['android:enableOnBackInvokedCallback'], 'false');
    assert.equal(activity()['android:windowSoftInputMode'], 'adjustResize');
    assert.equal(activity()['android:screenOrientation'], undefined);
    assert.match(
      activity()['android:configChanges'] ?? '',
      /orientation.*screenSize.*uiMode/,
    );
  },

  'the three languages are declared'() {
    assert.equal(application()['android:localeConfig'], '@xml/locale_config');
    const locales = xmlElements(
      `${ANDROID_RES}/xml/locale_config.xml`,
      'locale-config/locale',
    ).map(locale => locale['android:name']);
    assert.deepEqual(locales, [...LANGUAGES]);
  },

  'each font weight is linked'() {
    assertContains(
      `${KOTLIN}/MainApplication.kt`,
      `addCustomFont(this, "${identity.fontFamily}", R.font.pretendard_std)`,
    );
    const faces = xmlElements(
      `${ANDROID_RES}/font/pretendard_std.xml`,
      'font-family/font',
    );
    for (const { weight, file } of FONTS) {
      const face = faces.find(each => each['app:fontWeight'] === weight);
      const copy = `${ANDROID_RES}/${face?.['app:font']?.slice(1)}.otf`;
      assert.ok(
        readFileSync(inProject(copy)).equals(readFileSync(inProject(file))),
        `${copy} differs from ${file}`,
      );
    }
  },

  'every resource that is named exists'() {
    const defined = new Set(resourceFiles().flatMap(resourcesIn));
    const missing = [MANIFEST, ...resourceFiles()]
      .filter(file => file.endsWith('.xml'))
      .flatMap(file => [...readText(file).matchAll(/[">]@(\w+\/\w+)/g)])
      .map(([, name]) => name)
      // AppCompat's own resources start with abc_.
      .filter(name => !defined.has(name) && !name.includes('/abc_'));
    assert.deepEqual(missing, []);
  },
};
