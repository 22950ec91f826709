export const photos = {
  photo: 'Photo',
  takePhoto: 'Take a photo',
  openCamera: 'Open the camera',
  importShort: 'Import',
  importPhoto: 'Import from gallery',
  emptyTitle: 'No photos yet',
  emptyMessage:
    'Keep an eye on your line site or stoma. Photos stay in this app and never appear in your gallery.',
  unreadable: 'This photo cannot be shown',
  missing: 'This photo was deleted',
  galleryDeniedTitle: 'Gallery access is off',
  galleryDeniedMessage:
    'To import a photo, allow access to your photos in your phone’s settings.',
  importFailed: 'Could not import that photo. Please try another.',
  camera: {
    title: 'Camera',
    shutter: 'Take photo',
    turnFlashOn: 'Turn the flash on',
    turnFlashOff: 'Turn the flash off',
    useFront: 'Use the front camera',
    useBack: 'Use the back camera',
    privacyNote: 'Never saved to your gallery',
    captureFailed: 'Could not take the photo. Please try again.',
    denied: {
      title: 'Camera access is off',
      message:
        'Allow the camera in your phone’s settings, or import a photo from your gallery.',
    },
    unavailable: {
      title: 'No camera found',
      message: 'You can still import a photo from your gallery.',
    },
    failed: {
      title: 'The camera is not responding',
      message: 'Another app may be using it. Close that app, then try again.',
    },
  },
  form: {
    newTitle: 'New photo',
    editTitle: 'Edit photo',
    caption: 'Caption',
    suggestions: {
      lineSite: 'Line site',
      stoma: 'Stoma',
      tubeSite: 'Tube site',
    },
    retake: 'Retake',
    importNote:
      'If this is an older photo, change its date. The original stays in your gallery until you delete it there.',
    unreadableFile:
      'That file is damaged or is not a photo. Please try another.',
    saved: 'Photo saved',
  },
  viewer: {
    earlier: 'Earlier photo',
    later: 'Later photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage:
      'This cannot be undone. Reports and backups you have already made keep their copy.',
    confirmDelete: 'Delete photo',
    deleted: 'Photo deleted',
  },
  comparison: {
    compare: 'Compare',
    selectTitle: 'Choose two photos',
    selectedCount: '{{selectedCount}} of 2 chosen',
    layout: 'Layout',
    sideBySide: 'Side by side',
    stacked: 'Stacked',
    sameDay: 'Same day',
    daysApart_one: '{{count}} day apart',
    daysApart_other: '{{count}} days apart',
    zoomHint: 'Pinch or double-tap to zoom',
  },
} as const;
