// What package.json cannot say about the works that ship in the app.

/** Dependencies of Expo and React Native that run only on the computer that builds the app. */
export const BUILD_TOOLS = new RegExp(
  `^(${[
    '@babel/(?!runtime$).*',
    'babel-.*',
    '@types/.*',
    '@expo/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    'expo-(build-properties|modules-autolinking)',
    'metro-source-map|commander|tinyglobby|ws|xml2js|yargs',
    // Only the router's native tabs use it, and the Metro config leaves it out.
    'expo-symbols',
  ].join('|')})$`,
);

/** A work that comes inside a package, or with the native build, without a licence file of its own. */
export interface EmbeddedWork {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  holder: string;
}

export const EMBEDDED_FONTS: readonly EmbeddedWork[] = [
  { name: 'Material Design Icons', licence: 'Apache-2.0', holder: 'Pictogrammers' },
];

export const EMBEDDED_LIBRARIES: readonly EmbeddedWork[] = [
  { name: 'AndroidX', licence: 'Apache-2.0', holder: 'The Android Open Source Project' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', holder: 'the V8 project authors' },
  { name: 'fast_float', licence: 'MIT', holder: 'The fast_float authors' },
  { name: 'fmt', licence: 'MIT', holder: 'Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', licence: 'Apache-2.0', holder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'Fresco', licence: 'MIT', holder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'glog', licence: 'BSD-3-Clause', holder: 'Google Inc.' },
  { name: 'Hermes', licence: 'MIT', holder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'Kotlin', licence: 'Apache-2.0', holder: 'JetBrains s.r.o. and contributors' },
  { name: 'OkHttp', licence: 'Apache-2.0', holder: 'Square, Inc.' },
  { name: 'React Navigation', licence: 'MIT', holder: 'React Navigation Contributors' },
  { name: 'react-helmet-async', licence: 'Apache-2.0', holder: 'The New York Times Company' },
  { name: 'wa-sqlite', licence: 'MIT', holder: 'Roy T. Hashimoto' },
];
