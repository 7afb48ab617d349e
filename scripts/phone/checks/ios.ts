import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import { LANGUAGES } from '../../../src/domain/language';
import { inProject, IOS_APP, readText } from '../paths';
import { assertContains, FONTS, identity } from './identity';
import { buildSetting, filesInPhase } from './xcodeProject';

const SCENE_DELEGATE = `${IOS_APP}/SceneDelegate.swift`;

const info = () =>
  parse(readText(`${IOS_APP}/Info.plist`)) as Record<string, unknown>;

function assertInPhase(phase: 'Sources' | 'Resources', files: string[]) {
  const built = filesInPhase(phase);
  assert.deepEqual(
    files.filter(file => !built.includes(file)),
    [],
  );
}

export const iosChecks = {
  'name, id and version are ours'() {
    assert.equal(info().CFBundleDisplayName, identity.displayName);
    assert.deepEqual(buildSetting('PRODUCT_BUNDLE_IDENTIFIER'), [identity.id]);
    assert.deepEqual(buildSetting('MARKETING_VERSION'), [identity.version]);
    assertContains(SCENE_DELEGATE, `"${identity.component}"`);
  },

  'every file that the project builds exists'() {
    const files = [...filesInPhase('Sources'), ...filesInPhase('Resources')];
    assert.deepEqual(
      files.filter(file => !existsSync(inProject(file))),
      [],
    );
  },

  'a scene owns the window, which can rotate'() {
    assert.match(
      JSON.stringify(info().UIApplicationSceneManifest) ?? '',
      /"\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate"/,
    );
    assertInPhase('Sources', [SCENE_DELEGATE]);
    assert.match(String(info().UISupportedInterfaceOrientations), /Landscape/);
  },

  'there is no permission prompt, entitlement or plain HTTP to the internet'() {
    assert.deepEqual(
      Object.keys(info()).filter(key => key.endsWith('UsageDescription')),
      [],
    );
    assert.deepEqual(buildSetting('CODE_SIGN_ENTITLEMENTS'), []);
    assert.deepEqual(info().NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  },

  'AsyncStorage stays out of backups'() {
    assert.equal(info().RCTAsyncStorageExcludeFromBackup, true);
  },

  'the three languages are declared'() {
    assert.deepEqual(info().CFBundleLocalizations, [...LANGUAGES]);
    assertInPhase(
      'Resources',
      LANGUAGES.map(tag => `${IOS_APP}/${tag}.lproj/InfoPlist.strings`),
    );
  },

  'each font weight is linked'() {
    const files = FONTS.map(font => font.file);
    assert.deepEqual(
      info().UIAppFonts,
      files.map(file => path.basename(file)),
    );
    assertInPhase('Resources', files);
  },

  'the launch screen uses our colour and icon'() {
    assert.deepEqual(info().UILaunchScreen, {
      UIColorName: 'Page',
      UIImageName: 'LaunchIcon',
    });
    assertInPhase('Resources', [`${IOS_APP}/Images.xcassets`]);
  },
};
