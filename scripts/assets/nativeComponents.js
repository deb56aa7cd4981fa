const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

// Fonts and native libraries in the release app that are not npm packages. Each
// has the `licencePath` of its own text, or a `copyright` for the standard text.
const NATIVE_COMPONENTS = [
  {
    name: 'AndroidX and Material Components',
    licence: 'Apache-2.0',
    copyright: 'Copyright The Android Open Source Project',
  },
  { name: 'DM Sans', licence: 'OFL-1.1', licencePath: 'assets/fonts/OFL.txt' },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    copyright:
      'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  {
    name: 'fast_float',
    licence: 'MIT',
    copyright: 'Copyright (c) 2021 The fast_float authors',
  },
  {
    name: 'fmt',
    licence: 'MIT',
    copyright:
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  {
    name: 'Folly, fbjni and SoLoader',
    licence: 'Apache-2.0',
    copyright: META_COPYRIGHT,
  },
  { name: 'Fresco', licence: 'MIT', copyright: META_COPYRIGHT },
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  {
    name: 'Gson and Tink',
    licence: 'Apache-2.0',
    copyright: 'Copyright Google Inc.',
  },
  { name: 'Hermes', licence: 'MIT', copyright: META_COPYRIGHT },
  {
    name: 'Kotlin',
    licence: 'Apache-2.0',
    copyright:
      'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    copyright: 'Copyright Pictogrammers and Google Inc.',
  },
  {
    name: 'MMKV',
    licence: 'BSD-3-Clause',
    licencePath: 'node_modules/react-native-mmkv-storage/MMKV/LICENSE.TXT',
  },
  {
    name: 'OkHttp and Okio',
    licence: 'Apache-2.0',
    copyright: 'Copyright Square, Inc.',
  },
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    copyright:
      'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  { name: 'Yoga', licence: 'MIT', copyright: META_COPYRIGHT },
];

module.exports = { NATIVE_COMPONENTS };
