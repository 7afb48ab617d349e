import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { getCountry } from '../../domain/catalogue';
import { palettes } from '../../theme/palette';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Flag } from '../common/Flag';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const themed = (element, scheme = 'light') => (
  <ThemeProvider scheme={scheme}>{element}</ThemeProvider>
);

describe('taps', () => {
  let clock = 0;
  let pressed;
  const tap = (id, after, pageX = 100) =>
    fireEvent.press(screen.getByTestId(id), {
      currentTarget: id,
      nativeEvent: { pageX, pageY: 100, timestamp: (clock += after) },
    });

  beforeEach(() => {
    pressed = [];
    render(
      <>
        {['open', 'opened', 'plus'].map(id => (
          <Touchable
            key={id}
            testID={id}
            repeats={id === 'plus'}
            onPress={() => pressed.push(id)}
          />
        ))}
      </>,
    );
  });

  test.each([
    ['quick and close is ignored', 250, 110, ['open']],
    ['quick but elsewhere counts', 50, 148, ['open', 'opened']],
    ['close but later counts', 400, 100, ['open', 'opened']],
  ])('a second one that is %s', (_name, after, x, expected) => {
    tap('open', 1000);
    tap('opened', after, x);
    expect(pressed).toEqual(expected);
  });

  test("a screen reader's press counts at once", () => {
    tap('open', 1000);
    fireEvent.press(screen.getByTestId('opened'), { nativeEvent: {} });
    expect(pressed).toEqual(['open', 'opened']);
  });

  test("a control that repeats takes its own run, but not another's second tap", () => {
    tap('open', 1000);
    tap('plus', 120);
    expect(pressed).toEqual(['open']);
    [1000, 120, 120].forEach(after => tap('plus', after));
    expect(pressed).toEqual(['open', 'plus', 'plus', 'plus']);
  });
});

test('a field hands the phone its text when the theme changes, and not while it is typed', () => {
  const ref = createRef();
  const field = <TextField ref={ref} label="Note" defaultValue="Lima" />;
  const handed = () => screen.getByLabelText('Note').props.defaultValue;
  render(themed(field));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Lima, Cusco');
  expect(handed()).toBe('Lima');

  screen.rerender(themed(field, 'dark'));
  expect(handed()).toBe('Lima, Cusco');

  act(() => ref.current.clear());
  screen.rerender(themed(field));
  expect(handed()).toBe('');
});

test("a row limits its detail's lines", () => {
  render(themed(<Row title="Peru" detail={'a\n'.repeat(40)} />));
  expect(screen.getByText(/^a/).props.numberOfLines).toBe(8);
});

test("what stands in for a missing flag keeps the flag's place, in a colour that can be read", () => {
  const taiwan = getCountry('TW');
  render(themed(<Flag country={taiwan} />, 'dark'));
  expect(
    screen.getByText(taiwan.flag, { includeHiddenElements: true }),
  ).toHaveStyle({ color: palettes.dark.textSecondary, minWidth: 35 });
});
