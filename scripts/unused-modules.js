// Whole features that a library's index pulls in and that the app never uses. Metro and Jest both put an empty
// module in their place, so a test fails if one is used after all: then take it off this list.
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
  // Ready-made entering and exiting animations, and transitions between screens.
  'react-native-reanimated': ['src', 'lib/module'].flatMap((build) => [
    `${build}/layoutReanimation/defaultAnimations/`,
    `${build}/layoutReanimation/web/animation/`,
    `${build}/screenTransition/`,
  ]),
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
