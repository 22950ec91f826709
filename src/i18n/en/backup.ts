import { backupFields } from './backupFields';

export const backup = {
  title: 'Backup',
  save: 'Save a backup',
  saved: 'Backup saved',
  saveFailed: 'No backup was saved',
  tasks: {
    saving: 'Preparing your backup',
    checking: 'Checking your backup',
    restoring: 'Restoring your diary',
  },
  keepOpen: 'Keep Steadyline open until this has finished.',
  pleaseWait: 'Please wait until this has finished.',
  lastBackup: 'Last backup',
  noneYet: 'None yet',
  neverSaved: 'No backup yet',
  lastSaved: 'Last saved {{age}}',
  savedOn: 'Saved on {{date}} at {{time}}',
  age: {
    today: 'today',
    yesterday: 'yesterday',
    daysAgo: '{{dayCount}} days ago',
  },
  contents: {
    entryCount: 'Entries',
    prescriptionCount: 'Prescriptions',
    eventCount: 'Agenda events',
    photoCount: 'Photos',
    lastEntryDate: 'Latest entry',
  },
  incomplete: {
    title_one: 'Saved without {{count}} photo',
    title_other: 'Saved without {{count}} photos',
    message_one:
      'It could not be found on this phone. Everything else is in the backup.',
    message_other:
      'They could not be found on this phone. Everything else is in the backup.',
  },
  advice: {
    title: 'Good to know',
    contents: 'One file holds your diary',
    contentsDetail:
      'With your profile and photos. You can create reports again from it.',
    location: 'Keep it off this phone',
    locationDetail:
      'iCloud and Android backups leave your diary out. Choose a drive or a computer.',
    privacy: 'It has no password',
    privacyDetail:
      'Anyone who has the file can read it, so keep it somewhere private.',
  },
  prompt: {
    title: 'Time for a backup',
    neverSaved: 'Your diary is only on this phone, and it has no backup yet.',
    outdated:
      'Your last one was {{age}}. Anything newer is only on this phone.',
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Bring your diary back',
    introMessage:
      'Choose the file you saved. Its name starts with “steadyline-backup”. You will see what it holds before anything changes.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    refused: 'This file cannot be restored',
    failed: 'The backup was not restored',
    recordAdvice:
      'If the file was edited, correct it on a computer. Otherwise, choose another backup.',
    unchanged: 'Nothing on this phone has changed.',
    holds: 'What this backup holds',
    replacedCount: '{{recordCount}} on this phone now',
    missingPhotos_one: '{{count}} photo is missing from this file',
    missingPhotos_other: '{{count}} photos are missing from this file',
    missingPhotosDetail:
      'You can restore everything else, or choose the original zip file instead.',
    replaces: 'This replaces {{alias}}’s diary on this phone',
    replacesDetail:
      'Its entries, photos and reports will be deleted. The two are not merged.',
    losesEntries:
      'This phone has entries up to {{date}} that the backup lacks. They will be lost.',
    confirm: 'Restore',
    restored: 'Backup restored',
    restoredWithoutLock:
      'Backup restored, but the app lock is off. You can turn it on in Settings.',
  },
  erase: {
    warning: 'This cannot be undone',
    warningDetail:
      'Your diary is only on this phone. Without a backup, nobody can bring it back.',
    contents: 'What will be erased',
    others: 'Profile and settings',
    othersDetail: 'With your reports and reminders',
    keptFiles:
      'Backups and reports that you saved or shared outside the app are not erased.',
    saveFirst: 'Save a backup first',
    confirmTitle: 'Erase {{alias}}’s diary?',
    confirmMessage:
      'Everything in Steadyline will be deleted from this phone for good.',
    confirm: 'Erase everything',
    failed: 'Nothing was erased. Please try again.',
    erased: 'All data erased',
  },
  quarantine: {
    startMessage:
      'The diary on this phone is damaged. If trying again does not help, set it aside. You can then restore a backup.',
    damaged:
      'The diary on this phone is damaged and cannot be replaced. Set it aside, then restore your backup.',
    start: 'Set this diary aside',
    confirmTitle: 'Set this diary aside?',
    confirmMessage:
      'Steadyline will restart empty, without reminders, and will not open this diary again. Nothing is deleted: you can save its files and photos from Backup, in Settings.',
    confirm: 'Set aside',
    failed: 'The diary was not set aside',
    keptTitle: 'A diary is set aside on this phone',
    keptMessage:
      'Backups leave it out. Save its files and photos to open them on a computer. They stay here until you erase all data.',
    save: 'Save its files',
    saved: 'Files saved',
  },
  problems: {
    unexpected: 'Check that your phone has some free storage, then try again.',
    emptyFile:
      'The file is empty. If it is on a cloud drive, wait until it has downloaded.',
    foreignFile:
      'It is not a Steadyline backup. Look for a zip file whose name starts with “steadyline-backup”.',
    damagedFile:
      'The file is damaged or incomplete. Copy it to this phone again, or choose an earlier backup.',
    invalidEncoding:
      'Its text is not saved as UTF-8. If you edited it, save it again as UTF-8. Otherwise, choose the original backup.',
    invalidVersion: 'Its version is missing or unknown.',
    unknownVersion:
      'Its version, {{version}}, is unknown to this app. Update Steadyline, then try again.',
    extractionFailed:
      'It could not be unzipped. It is damaged or has a password, or your phone is short of storage.',
    multipleBackups:
      'It holds more than one backup. Choose a file with only one.',
    unsafePath:
      'It points to a file outside its photos folder, which is not safe.',
    jsonTooLarge:
      'Its records take more than the {{jsonMegabytes}} MB that a backup can hold.',
    tooManyPhotos:
      'There are more than the {{photoCount}} photos that a backup can hold.',
    photoTooLarge:
      'One photo is larger than the {{photoMegabytes}} MB that a backup allows.',
    extraFilesTooLarge:
      'It holds more than {{extraMegabytes}} MB of files that are not part of a backup.',
    invalidCollection: 'The list “{{collection}}” is missing or damaged.',
    recordLocation: '{{collection}}, record {{recordNumber}}',
    invalidRecord: '{{location}}: it cannot be read.',
    invalidField: '{{location}}: “{{field}}” is missing or not valid.',
    duplicateValue:
      '{{location}}: “{{field}}” is the same as in an earlier record.',
    danglingReference:
      '{{location}}: “{{field}}” refers to something that is not in the backup.',
  },
  collections: {
    profile: 'Profile',
    prescriptions: 'Prescriptions',
    nutritionEntries: 'Nutrition',
    activeInfusions: 'Running infusions',
    intakeOutputs: 'Drinks and output',
    qolEntries: 'Quality of life',
    parameters: 'Parameters',
    parameterValues: 'Parameter values',
    events: 'Agenda events',
    eventOutcomes: 'Agenda history',
    collectionPeriods: 'Collections',
    photos: 'Photos',
  },
  fields: backupFields,
} as const;
