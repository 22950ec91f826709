import type { photos as english } from '../en/photos';
import type { Translation } from '../translation.type';

export const photos: Translation<typeof english> = {
  photo: 'Photo',
  takePhoto: 'Prendre une photo',
  openCamera: 'Ouvrir l’appareil photo',
  importShort: 'Importer',
  importPhoto: 'Importer de la galerie',
  emptyTitle: 'Pas encore de photo',
  emptyMessage:
    'Surveillez votre cathéter ou votre stomie. Les photos restent dans cette application et n’apparaissent jamais dans votre galerie.',
  unreadable: 'Impossible d’afficher cette photo',
  missing: 'Cette photo a été supprimée',
  galleryDeniedTitle: 'Accès à la galerie désactivé',
  galleryDeniedMessage:
    'Pour importer une photo, autorisez l’accès à vos photos dans les réglages du téléphone.',
  importFailed: 'Impossible d’importer cette photo. Essayez-en une autre.',
  camera: {
    title: 'Appareil photo',
    shutter: 'Prendre la photo',
    turnFlashOn: 'Activer le flash',
    turnFlashOff: 'Désactiver le flash',
    useFront: 'Utiliser la caméra avant',
    useBack: 'Utiliser la caméra arrière',
    privacyNote: 'Jamais enregistrée dans votre galerie',
    captureFailed: 'La photo n’a pas pu être prise. Veuillez réessayer.',
    denied: {
      title: 'Accès à l’appareil photo désactivé',
      message:
        'Autorisez l’appareil photo dans les réglages du téléphone, ou importez une photo de votre galerie.',
    },
    unavailable: {
      title: 'Aucun appareil photo',
      message: 'Vous pouvez tout de même importer une photo de votre galerie.',
    },
    failed: {
      title: 'L’appareil photo ne répond pas',
      message:
        'Une autre application l’utilise peut-être. Fermez-la, puis réessayez.',
    },
  },
  form: {
    newTitle: 'Nouvelle photo',
    editTitle: 'Modifier la photo',
    caption: 'Légende',
    suggestions: {
      lineSite: 'Cathéter',
      stoma: 'Stomie',
      tubeSite: 'Sonde',
    },
    retake: 'Reprendre',
    importNote:
      'Si la photo est plus ancienne, changez sa date. L’original reste dans votre galerie tant que vous ne l’y supprimez pas.',
    unreadableFile:
      'Ce fichier est abîmé ou n’est pas une photo. Essayez-en un autre.',
    saved: 'Photo enregistrée',
  },
  viewer: {
    earlier: 'Photo plus ancienne',
    later: 'Photo plus récente',
    deleteTitle: 'Supprimer cette photo\u00a0?',
    deleteMessage:
      'Cette action est définitive. Les rapports et sauvegardes déjà créés gardent leur copie.',
    confirmDelete: 'Supprimer la photo',
    deleted: 'Photo supprimée',
  },
  comparison: {
    compare: 'Comparer',
    selectTitle: 'Choisissez deux photos',
    selectedCount: 'Sélection\u00a0: {{selectedCount}} sur 2',
    layout: 'Disposition',
    sideBySide: 'Côte à côte',
    stacked: 'En colonne',
    sameDay: 'Le même jour',
    daysApart_one: '{{count}} jour d’écart',
    daysApart_other: '{{count}} jours d’écart',
    zoomHint: 'Pincez ou touchez deux fois pour zoomer',
  },
};
