import { readdirSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { textsIn, wait } from '../test-support/app';
import { StoryFrame } from '../test-support/StoryFrame';

const source = path.join(__dirname, '../src');
const files = readdirSync(source, { recursive: true });
const storyFiles = files.filter(file => file.endsWith('.stories.tsx'));

const stories = storyFiles.flatMap(file => {
  const { default: meta, ...named } = require(path.join(source, file));
  return Object.entries(named).map(([name, story]) => [
    `${meta.title}: ${name}`,
    <meta.component {...meta.args} {...story.args} />,
  ]);
});

test('every view has stories beside it', () => {
  const views = files.filter(file => file.endsWith('.view.tsx'));
  expect(storyFiles).toEqual(
    expect.arrayContaining(
      views.map(file => file.replace('.view.', '.stories.')),
    ),
  );
});

describe.each([
  ['light', 'en', /[a-z]/],
  ['dark', 'zh-Hant', /[\u3400-\u9fff]/],
])('in the %s theme and %s', (scheme, language, script) => {
  test.each(stories)(
    '%s renders, with every text filled in',
    async (_name, story) => {
      const complaints = jest.spyOn(console, 'error');
      render(
        <StoryFrame scheme={scheme} language={language}>
          {story}
        </StoryFrame>,
      );
      await wait();
      const text = textsIn(screen.root).join(' ');
      expect(text).toMatch(script);
      // A key in place of its text, or a value left out.
      expect(text).not.toMatch(/[a-z]\.[a-z]|{{|undefined|NaN/);
      expect(complaints).not.toHaveBeenCalled();
    },
  );
});
