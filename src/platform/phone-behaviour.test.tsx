import { act, fireEvent, screen, setAppState, settle, startApp, tap, type } from '@testing/phone';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import Sortable from 'react-native-sortables';

async function createProject(name) {
  await tap('New project');
  await type({ Name: name });
  await tap('Save');
}

async function openSlate() {
  await startApp();
  await createProject('Harbour');
  await tap('Harbour', 'Add Day', 'Save');
  fireEvent.press(screen.getByTestId('day-row'));
  await settle();
}

/** Where a swipe back can start on the screen in front. */
function swipeBack() {
  const { gestureEnabled, fullScreenSwipeEnabled } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
  if (gestureEnabled === false) return 'nowhere';
  return fullScreenSwipeEnabled === false ? 'edge' : 'anywhere';
}

test('the slate and open panels have no swipe back, and other screens have it from the edge', async () => {
  // On Android the gesture is the system's, and arrives as the back button.
  const edge = Platform.OS === 'ios' ? 'edge' : 'nowhere';
  await openSlate();
  const seen = [swipeBack()];
  fireEvent.press(screen.getByTestId('slate-scene'));
  await settle();
  for (const name of ['Done', 'Back', 'Add Day', 'Cancel']) {
    await tap(name);
    seen.push(swipeBack());
  }
  expect(seen).toEqual(['nowhere', 'nowhere', edge, 'nowhere', edge]);
});

test('a commit is flushed to the medium', async () => {
  const db = await startApp();
  expect([await db.getFirstAsync('PRAGMA fullfsync'), await db.getFirstAsync('PRAGMA synchronous')]).toEqual([
    { fullfsync: 1 },
    { synchronous: 2 },
  ]);
});

test('the wake lock is given up in the background and taken afresh, each request after the last', async () => {
  await settle();
  const steps = [];
  let grant;
  activateKeepAwakeAsync.mockImplementation(async () => steps.push('on'));
  activateKeepAwakeAsync.mockImplementationOnce(() => new Promise((resolve) => (grant = resolve)));
  deactivateKeepAwake.mockImplementation(async () => steps.push('off'));
  await openSlate();
  await setAppState('background');
  expect(steps).toEqual([]);
  grant();
  await setAppState('active');
  await tap('Back');
  expect(steps).toEqual(['off', 'on', 'off']);
});

test('a project is dragged by its handle alone, with no wait, and its new place is stored', async () => {
  const db = await startApp();
  for (const name of ['P1', 'P2', 'P3']) await createProject(name);
  await tap('Menu', 'Edit Projects');
  const grid = screen.UNSAFE_getByType(Sortable.Grid.type);
  expect(grid.props).toMatchObject({ customHandle: true, dragActivationDelay: 0 });
  expect(screen.UNSAFE_getAllByType(Sortable.Handle)).toHaveLength(3);

  act(() => grid.props.onDragEnd({ fromIndex: 0, toIndex: 2 }));
  await settle();
  const stored = db.dump().projects.sort((a, b) => a.sortIndex - b.sortIndex);
  expect(stored.map(({ name }) => name)).toEqual(['P2', 'P3', 'P1']);
});
