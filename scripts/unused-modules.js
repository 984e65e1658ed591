// Whole features that a library's index pulls in and that the app never uses. Metro and Jest both put an empty
// module in their place, so a test fails if one is used after all: then take it off this list.

/** A phone takes these libraries' source, and a browser their compiled copy. */
const inBothBuilds = (parts, compiled = 'lib/module') =>
  parts.flatMap((part) => [`src/${part}`, `${compiled}/${part}`]);

const UNUSED = {
  'expo-router': [
    'build/color/',
    'build/layouts/Tabs.',
    'build/layouts/experimental-stack/',
    'build/layouts/stack-utils/toolbar/',
    'build/standard-navigation/',
  ],
  // The icons of the router's native tabs.
  'expo-symbols': [''],
  // The project list's optional haptics. package.json keeps their native half out too.
  'react-native-haptic-feedback': [''],
  // Ready-made controls. The app has its own, and uses only the gestures.
  'react-native-gesture-handler': inBothBuilds([
    'components/DrawerLayout.',
    'components/GestureButtons.',
    'components/GestureComponents.',
    'components/Pressable/',
    'components/Swipeable.',
    'components/touchables/',
  ]),
  'react-native-keyboard-controller': inBothBuilds([
    'components/KeyboardAvoidingView/',
    'components/KeyboardChatScrollView/',
    'components/KeyboardToolbar/',
  ]),
  // Ready-made entering and exiting animations, and transitions between screens.
  'react-native-reanimated': inBothBuilds([
    'layoutReanimation/defaultAnimations/',
    'layoutReanimation/web/animation/',
    'screenTransition/',
  ]),
  // The project list is a grid of one column.
  'react-native-sortables': inBothBuilds(['components/SortableFlex.', 'providers/flex/'], 'dist/module'),
  // Translations (English is imported by itself), and schemas turned into or made from other forms.
  zod: [
    'v4/locales/index.',
    'v4/classic/deserialize.',
    'v4/classic/from-json-schema.',
    'v4/core/compile.',
    'v4/core/serialize.',
  ],
};

const PATHS = Object.entries(UNUSED).flatMap(([library, parts]) =>
  parts.map((part) => `/node_modules/${library}/${part}`),
);

exports.isUnused = (file) => PATHS.some((path) => file.replaceAll('\\', '/').includes(path));
