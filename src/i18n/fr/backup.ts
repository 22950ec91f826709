import type { backup as english } from '../en/backup';
import type { Translation } from '../translation.type';
import { backupFields } from './backupFields';

export const backup: Translation<typeof english> = {
  title: 'Sauvegarde',
  save: 'Faire une sauvegarde',
  saved: 'Sauvegarde enregistrée',
  saveFailed: 'La sauvegarde n’a pas été enregistrée',
  tasks: {
    saving: 'Préparation de la sauvegarde',
    checking: 'Vérification de la sauvegarde',
    restoring: 'Restauration du journal',
  },
  keepOpen: 'Laissez Steadyline ouvert jusqu’à la fin.',
  pleaseWait: 'Veuillez patienter jusqu’à la fin.',
  lastBackup: 'Dernière sauvegarde',
  noneYet: 'Aucune',
  neverSaved: 'Pas encore de sauvegarde',
  lastSaved: 'Enregistrée {{age}}',
  savedOn: 'Enregistrée le {{date}} à {{time}}',
  age: {
    today: 'aujourd’hui',
    yesterday: 'hier',
    daysAgo: 'il y a {{dayCount}} jours',
  },
  contents: {
    entryCount: 'Saisies',
    prescriptionCount: 'Prescriptions',
    eventCount: 'Événements',
    photoCount: 'Photos',
    lastEntryDate: 'Dernière saisie',
  },
  incomplete: {
    title_one: 'Il manque {{count}} photo à la sauvegarde',
    title_other: 'Il manque {{count}} photos à la sauvegarde',
    message_one:
      'Elle est introuvable sur ce téléphone. Tout le reste est sauvegardé.',
    message_other:
      'Elles sont introuvables sur ce téléphone. Tout le reste est sauvegardé.',
  },
  advice: {
    title: 'Bon à savoir',
    contents: 'Tout le journal en un fichier',
    contentsDetail:
      'Avec votre profil et vos photos. Vous pourrez en tirer de nouveaux rapports.',
    location: 'À garder hors du téléphone',
    locationDetail:
      'Les sauvegardes iCloud et Android excluent votre journal. Choisissez un espace en ligne ou un ordinateur.',
    privacy: 'Sans mot de passe',
    privacyDetail:
      'Toute personne qui a le fichier peut le lire : gardez-le en lieu sûr.',
  },
  prompt: {
    title: 'Pensez à sauvegarder',
    neverSaved:
      'Votre journal n’existe que sur ce téléphone et n’a pas encore de sauvegarde.',
    outdated:
      'Dernière sauvegarde {{age}}. La suite n’existe que sur ce téléphone.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    introTitle: 'Retrouvez votre journal',
    introMessage:
      'Choisissez le fichier enregistré. Son nom commence par « steadyline-backup ». Vous verrez son contenu avant tout changement.',
    chooseFile: 'Choisir un fichier',
    chooseAnotherFile: 'Choisir un autre fichier',
    refused: 'Ce fichier ne peut pas être restauré',
    failed: 'La sauvegarde n’a pas été restaurée',
    recordAdvice:
      'Si le fichier a été modifié, corrigez-le sur un ordinateur. Sinon, choisissez une autre sauvegarde.',
    unchanged: 'Rien n’a changé sur ce téléphone.',
    holds: 'Contenu de la sauvegarde',
    replacedCount: 'Contre {{recordCount}} sur ce téléphone',
    missingPhotos_one: 'Il manque {{count}} photo dans ce fichier',
    missingPhotos_other: 'Il manque {{count}} photos dans ce fichier',
    missingPhotosDetail:
      'Vous pouvez restaurer tout le reste, ou choisir plutôt le fichier zip d’origine.',
    replaces: 'Le journal « {{alias}} » de ce téléphone sera remplacé',
    replacesDetail:
      'Ses saisies, photos et rapports seront supprimés. Les deux ne sont pas fusionnés.',
    losesEntries:
      'Ce téléphone contient des saisies plus récentes, jusqu’au {{date}}. Elles seront perdues.',
    confirm: 'Restaurer',
    restored: 'Sauvegarde restaurée',
    restoredWithoutLock:
      'Sauvegarde restaurée, mais le verrouillage est désactivé. Vous pouvez l’activer dans les réglages.',
  },
  erase: {
    warning: 'Cette action est définitive',
    warningDetail:
      'Votre journal n’existe que sur ce téléphone. Sans sauvegarde, personne ne pourra le récupérer.',
    contents: 'Ce qui sera effacé',
    others: 'Profil et réglages',
    othersDetail: 'Avec vos rapports et vos rappels',
    keptFiles:
      'Les sauvegardes et rapports enregistrés ou partagés hors de l’application ne sont pas effacés.',
    saveFirst: 'Sauvegarder d’abord',
    confirmTitle: 'Effacer le journal « {{alias}} » ?',
    confirmMessage:
      'Tout le contenu de Steadyline sera définitivement supprimé de ce téléphone.',
    confirm: 'Tout effacer',
    failed: 'Rien n’a été effacé. Veuillez réessayer.',
    erased: 'Toutes les données sont effacées',
  },
  quarantine: {
    startMessage:
      'Le journal de ce téléphone est abîmé. Si le problème persiste, mettez-le de côté. Vous pourrez alors restaurer une sauvegarde.',
    damaged:
      'Le journal de ce téléphone est abîmé et ne peut pas être remplacé. Mettez-le de côté, puis restaurez votre sauvegarde.',
    start: 'Mettre ce journal de côté',
    confirmTitle: 'Mettre ce journal de côté ?',
    confirmMessage:
      'Steadyline redémarrera à vide, sans rappels, et n’ouvrira plus ce journal. Rien n’est supprimé : vous pourrez enregistrer ses fichiers et ses photos depuis Sauvegarde, dans les réglages.',
    confirm: 'Mettre de côté',
    failed: 'Le journal n’a pas été mis de côté',
    keptTitle: 'Un journal est mis de côté sur ce téléphone',
    keptMessage:
      'Les sauvegardes l’excluent. Enregistrez ses fichiers et ses photos pour les ouvrir sur un ordinateur. Ils restent ici tant que vous n’effacez pas toutes les données.',
    save: 'Enregistrer ses fichiers',
    saved: 'Fichiers enregistrés',
  },
  problems: {
    unexpected:
      'Vérifiez qu’il reste de la place sur votre téléphone, puis réessayez.',
    emptyFile:
      'Le fichier est vide. S’il est stocké en ligne, attendez la fin de son téléchargement.',
    foreignFile:
      'Ce n’est pas une sauvegarde Steadyline. Cherchez un fichier zip dont le nom commence par « steadyline-backup ».',
    damagedFile:
      'Le fichier est abîmé ou incomplet. Copiez-le de nouveau sur ce téléphone, ou choisissez une sauvegarde précédente.',
    invalidEncoding:
      'Son texte n’est pas en UTF-8. Si vous l’avez modifié, enregistrez-le de nouveau en UTF-8. Sinon, choisissez la sauvegarde d’origine.',
    invalidVersion: 'Sa version est absente ou inconnue.',
    unknownVersion:
      'Sa version, {{version}}, est inconnue de cette application. Mettez Steadyline à jour, puis réessayez.',
    extractionFailed:
      'Impossible de le décompresser. Il est abîmé ou protégé par un mot de passe, ou votre téléphone manque de place.',
    multipleBackups:
      'Il contient plusieurs sauvegardes. Choisissez un fichier qui n’en contient qu’une.',
    unsafePath:
      'Il désigne un fichier situé hors de son dossier de photos, ce qui n’est pas sûr.',
    jsonTooLarge:
      'Ses données dépassent les {{jsonMegabytes}} Mo que peut contenir une sauvegarde.',
    tooManyPhotos:
      'Une sauvegarde ne peut pas contenir plus de {{photoCount}} photos.',
    photoTooLarge:
      'Une photo dépasse les {{photoMegabytes}} Mo autorisés dans une sauvegarde.',
    extraFilesTooLarge:
      'Il contient plus de {{extraMegabytes}} Mo de fichiers étrangers à la sauvegarde.',
    invalidCollection: 'La liste « {{collection}} » est absente ou abîmée.',
    recordLocation: '{{collection}}, élément {{recordNumber}}',
    invalidRecord: '{{location}} : lecture impossible.',
    invalidField:
      '{{location}} : le champ « {{field}} » est absent ou incorrect.',
    duplicateValue:
      '{{location}} : le champ « {{field}} » est le même que dans un élément précédent.',
    danglingReference:
      '{{location}} : le champ « {{field}} » renvoie à un élément absent de la sauvegarde.',
  },
  collections: {
    profile: 'Profil',
    prescriptions: 'Prescriptions',
    nutritionEntries: 'Nutrition',
    activeInfusions: 'Perfusions en cours',
    intakeOutputs: 'Boissons et pertes',
    qolEntries: 'Qualité de vie',
    parameters: 'Mesures',
    parameterValues: 'Valeurs des mesures',
    events: 'Événements de l’agenda',
    eventOutcomes: 'Historique de l’agenda',
    collectionPeriods: 'Recueils',
    photos: 'Photos',
  },
  fields: backupFields,
};
