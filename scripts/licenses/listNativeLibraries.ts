import type { LicensedComponent } from './listShippedPackages';

/**
 * The libraries that the packages' Gradle and podspec files request from Maven and CocoaPods.
 * No installed file holds their notices. docs/release.md says how to update this list.
 */
const COPYRIGHTS_BY_LICENSE_ID: Record<string, Record<string, string>> = {
  'Apache-2.0': {
    AndroidSVG: 'Copyright 2013-2018 Cave Rock Software Ltd',
    AndroidX: 'The Android Open Source Project',
    'Apache Commons Codec and IO': 'The Apache Software Foundation',
    APNG4Android: 'Copyright 2019 Zhou Pengfei',
    EventBus: 'Copyright (C) 2012-2021 Markus Junginger, greenrobot',
    fbjni: 'Copyright (c) Facebook, Inc. and its affiliates.',
    Folly: 'Facebook',
    'Glide DiskLruCache':
      'Copyright 2012 Jake Wharton\nCopyright 2011 The Android Open Source Project',
    'Glide Transformations': 'Copyright (C) 2020 Wasabeef',
    Gson: 'Copyright 2008 Google Inc.',
    Guava: 'The Guava Authors',
    'Kotlin and kotlinx.coroutines': 'JetBrains s.r.o. and contributors',
    'Material Components for Android': 'The Android Open Source Project',
    OkHttp: 'Copyright 2019 Square, Inc.',
    Okio: 'Copyright 2013 Square, Inc.',
    'PdfBox-Android': 'Copyright 2014 The Apache Software Foundation',
    SoLoader: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    Zip4j: 'Copyright 2019 and onwards Srikanth Reddy Lingala',
    'zstd-kmp': 'Copyright 2025 Square, Inc.',
  },
  MIT: {
    Brotli: 'The Brotli Authors',
    fast_float: 'Copyright (c) 2021 The fast_float authors',
    fmt: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    Fresco: 'Copyright (c) Facebook, Inc. and its affiliates.',
    Hermes: 'Copyright (c) Facebook, Inc. and its affiliates.',
    Pika: 'Copyright (c) 2026 Lukasz Kosmaty',
    SDWebImage: 'Copyright (c) 2009-2020 Olivier Poitrey',
    SDWebImageAVIFCoder: 'Copyright (c) 2019 lizhuoli1126@126.com',
    SDWebImageSVGCoder: 'Copyright (c) 2018 lizhuoli1126@126.com',
    SDWebImageWebPCoder: 'Copyright (c) 2018 Bogdan Poplauschi',
    SSZipArchive: 'Copyright (c) 2013-2021, ZipArchive',
  },
  'BSD-2-Clause': {
    dav1d: 'Copyright © 2018-2025, VideoLAN and dav1d authors',
    Glide: 'Copyright 2014 Google, Inc. All rights reserved.',
    libavif: 'Copyright 2019 Joe Drago. All rights reserved.',
  },
  'BSD-3-Clause': {
    'double-conversion':
      'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    glog: 'Copyright (c) 2008, Google Inc. All rights reserved.',
    libwebp: 'Copyright (c) 2010, Google Inc. All rights reserved.',
  },
};

export function listNativeLibraries(): LicensedComponent[] {
  return Object.entries(COPYRIGHTS_BY_LICENSE_ID).flatMap(
    ([licenseId, copyrights]) =>
      Object.entries(copyrights).map(([name, copyright]) => ({
        name,
        licenseId,
        copyright,
      })),
  );
}
