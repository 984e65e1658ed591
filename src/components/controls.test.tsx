import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet, TextInput } from 'react-native';

import { ReadoutValue } from '@/slate/readout-value';
import { light } from '@/theme/colors';
import { useReducedMotion } from '@/theme/reduced-motion';

import { Field } from './field';
import { FileLabel } from './file-label';
import { WordKey } from './key';
import { LIST_DEFAULTS } from './list-defaults';
import { FlatButton, Row } from './row';

const mockClick = jest.fn();
jest.mock('react-native/Libraries/Components/Sound/NativeSoundManager', () => ({
  __esModule: true,
  default: { playTouchSound: () => mockClick() },
}));
jest.mock('@/platform/silence-fields', () => ({}));

const ON_IOS = Platform.OS === 'ios';
const touch = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { pageX: 0, pageY: 0 } };

// Through React Native's own press handling, which is what plays the click.
const touchDown = (control) => act(() => void control.props.onResponderGrant(touch));
const touchUp = (control) => act(() => control.props.onResponderRelease(touch));

const hosts = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
const looks = () => hosts().map(({ props }) => StyleSheet.flatten(props.style) ?? {});
const field = (props) => <Field label="Take" value="3" onChangeText={() => {}} {...props} />;

beforeEach(() => jest.useFakeTimers());

test('no control makes a sound', () => {
  const onPress = jest.fn();
  render(
    <>
      <WordKey fixed name="Good" onPress={onPress} />
      <Row title="Day 1" onPress={onPress} />
      <FlatButton name="Done" onPress={onPress} />
    </>,
  );
  for (const control of screen.getAllByRole('button')) {
    touchDown(control);
    touchUp(control);
  }
  expect(onPress).toHaveBeenCalledTimes(3);
  expect(mockClick).not.toHaveBeenCalled();
});

test('a field, whose press has no prop against the click, makes no sound either', () => {
  jest.isolateModules(() => {
    const Pressability = jest.requireActual('react-native/Libraries/Pressability/Pressability').default;
    const tapField = () => {
      const handlers = new Pressability({ onPress() {} }).getEventHandlers();
      handlers.onResponderGrant(touch);
      handlers.onResponderRelease(touch);
    };
    tapField();
    expect(mockClick).toHaveBeenCalledTimes(ON_IOS ? 0 : 1);
    mockClick.mockClear();
    jest.requireActual('@/platform/silence-fields');
    tapField();
    expect(mockClick).not.toHaveBeenCalled();
  });
});

test.each([
  ['a row', <Row key="row" title="Day 1" onPress={() => {}} />],
  ['a key', <WordKey key="key" name="Good" onPress={() => {}} />],
])('with Reduce Motion, %s shows its press without a shadow', async (_name, control) => {
  render(control);
  await act(async () => useReducedMotion.setState(true));
  const atRest = looks();
  touchDown(screen.getByRole('button'));
  expect(looks()).not.toEqual(atRest);
  expect(looks().filter(({ boxShadow }) => boxShadow)).toEqual([]);
});

test('a disabled key keeps an outline, and a selected one says so and is ticked', () => {
  render(<WordKey disabled name="Undo" onPress={() => {}} />);
  expect(looks()).toContainEqual(expect.objectContaining({ borderWidth: 1, borderColor: light.track }));
  render(<WordKey selected testID="note-next" name="Note next" onPress={() => {}} />);
  expect(screen.getByTestId('note-next')).toBeSelected();
  expect(screen.UNSAFE_getByProps({ name: 'check-bold' })).toBeTruthy();
});

test.each(['number', 'code'])('typing replaces the value of a focused %s field', (kind) => {
  TextInput.prototype.setSelection = jest.fn();
  render(field({ kind, value: '31', autoFocus: true }));
  const input = screen.getByDisplayValue('31');
  fireEvent(input, 'focus');
  expect(input.props.selectTextOnFocus).toBe(true);
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(ON_IOS ? [[0, 2]] : []);
});

test.each(['words', 'code', 'file', 'number', 'notes'])(
  'a %s field cannot scroll, so the form does',
  (kind) => {
    render(field({ kind }));
    const { multiline, style, placeholder } = screen.getByDisplayValue('3').props;
    expect(multiline || StyleSheet.flatten(style).textAlign === 'left').toBe(true);
    expect(placeholder).toBeUndefined();
  },
);

test('a field’s outline is stronger with the keyboard, and its selection leaves the text readable', () => {
  render(field());
  const input = screen.getByDisplayValue('3');
  expect(input).toHaveStyle({ borderWidth: 1 });
  fireEvent(input, 'focus');
  expect(input).toHaveStyle({ borderWidth: 3 });
  expect(input.props.selectionColor).toBe(ON_IOS ? light.action : light.selection);
});

test('line breaks that are pasted stay only in a note', () => {
  const onChangeText = jest.fn();
  for (const kind of ['words', 'notes']) {
    render(field({ kind, onChangeText }));
    fireEvent.changeText(screen.getByDisplayValue('3'), 'Night\r\nSwim\n');
  }
  expect(onChangeText.mock.calls).toEqual([['Night Swim'], ['Night\r\nSwim\n']]);
});

test.each([1.5, 2, 2.625, 3])('a readout value reads in full at %d pixels a point', (density) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  const whole = ON_IOS ? (pixels) => pixels : Math.ceil;
  for (const text of ['T3', 'A001C043', 'Harbour chase, pt 20', '20240218_A_FX3_C0001']) {
    for (const width of [70, 101, 163, 212]) {
      render(<ReadoutValue testID="value" text={text} face="mono" width={width} height={60} />);
      const { children, style, numberOfLines, adjustsFontSizeToFit } = screen.getByTestId('value').props;
      const { fontSize, lineHeight } = StyleSheet.flatten(style);
      const lines = children.split('\n');
      const advance = whole(0.6 * whole(fontSize * density)) / density;
      expect(lines.join('')).toBe(text);
      expect(Math.max(...lines.map(({ length }) => length)) * advance).toBeLessThan(width + 0.001);
      expect(lines.length * lineHeight).toBeLessThanOrEqual(60);
      expect([numberOfLines, adjustsFontSizeToFit]).toEqual([undefined, undefined]);
    }
  }
});

test.each([
  ['C0043', ['C0043']],
  ['20240218_A_FX3_C0001', ['20240218_A_FX3_C', '0001']],
  ['DJI_20240218_0012_D', ['DJI_20240218_', '0012_D']],
])('the label %s has no set width, and can break only before its counter', (label, parts) => {
  render(<FileLabel label={label} />);
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(parts);
  for (const part of parts) expect(screen.getByText(part)).toHaveStyle({ flexShrink: 0 });
  expect(looks().filter(({ width }) => width !== undefined)).toEqual([]);
});

test('a list is not told the size of a row that has gone', () => {
  const onLayout = jest.fn();
  const Cell = LIST_DEFAULTS.CellRendererComponent;
  render(<Cell testID="row" index={4} onLayout={onLayout} />);
  const measured = screen.getByTestId('row').props.onLayout;
  measured({});
  screen.unmount();
  measured({});
  expect(onLayout).toHaveBeenCalledTimes(1);
});
