import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { bitmaps, textFiles } from '../brand/files';
import { inProject, readText } from '../paths';
import { assertContains, identity } from './identity';

// Where a PNG's header keeps its fields.
const PNG = { width: 16, height: 20, colorType: 25 };
const RGB_WITHOUT_ALPHA = 2;

export const brandChecks = {
  'the native colours and the mark match their source'() {
    for (const [file, text] of Object.entries(textFiles)) {
      assert.ok(readText(file) === text, `${file} is stale: npm run icons`);
    }
  },

  'each icon has its size, and the App Store icon has no alpha'() {
    for (const { file, pixels, shape } of bitmaps) {
      const png = readFileSync(inProject(file));
      assert.equal(png.readUInt32BE(PNG.width), pixels, `Width of ${file}`);
      assert.equal(png.readUInt32BE(PNG.height), pixels, `Height of ${file}`);
      if (shape === 'square') {
        assert.equal(png[PNG.colorType], RGB_WITHOUT_ALPHA, `Alpha in ${file}`);
      }
    }
  },

  'the theme asks for the font that is linked'() {
    assertContains('src/theme/measures.ts', `'${identity.fontFamily}'`);
  },
};
