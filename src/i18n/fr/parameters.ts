import type { parameters as english } from '../en/parameters';
import type { Translation } from '../translation.type';

export const parameters: Translation<typeof english> = {
  title: 'Mesures',
  presets: {
    weight: 'Poids',
    temperature: 'Température',
    bloodGlucose: 'Glycémie',
    heartRate: 'Fréquence cardiaque',
  },
  bounds: {
    range: '{{low}}–{{high}}',
    signedRange: '{{low}} à {{high}}',
    atLeast: 'au moins {{low}}',
    upTo: 'jusqu’à {{high}}',
  },
  yourRange: 'Vos seuils : {{bounds}}',
  noValue: 'Aucune valeur',
  noneTracked: 'Aucune mesure suivie',
  earlierAt: 'Plus tôt, à {{time}}',
  addParameter: 'Ajouter une mesure',
  addValue: 'Ajouter une valeur',
  addValueTo: 'Ajouter une valeur : {{name}}',
  loadFailed: 'Impossible de charger vos mesures',
  emptyTitle: 'Aucune mesure suivie',
  emptyMessage:
    'Suivez votre poids, votre température ou toute autre mesure demandée par votre équipe.',
  detail: {
    latestValue: 'Dernière valeur',
    noRange: 'Aucun seuil défini',
    trend: 'Évolution',
    history: 'Historique',
    emptyMessage:
      'Les valeurs ajoutées apparaissent ici, dans les courbes et dans les rapports.',
    removed: 'Cette mesure a été supprimée',
  },
  archive: {
    title: 'Archivées',
    bannerTitle: 'Cette mesure est archivée',
    explanation:
      'Les valeurs passées restent dans les courbes et les rapports.',
    archive: 'Archiver',
    restore: 'Reprendre le suivi',
    archived: 'Mesure archivée : {{name}}',
    restored: 'Suivi repris : {{name}}',
  },
  form: {
    newTitle: 'Nouvelle mesure',
    editTitle: 'Modifier la mesure',
    nameTitle: 'Que mesurez-vous ?',
    presets: 'Mesures courantes',
    name: 'Nom',
    nameHint: 'Ex.\u00a0: tour de taille',
    unit: 'Unité',
    unitHint: 'Ex.\u00a0: cm',
    fixedUnit: 'Les valeurs sont notées en {{unit}}.',
    rangeTitle: 'Vos seuils, si votre équipe en a fixé',
    low: 'Seuil bas',
    high: 'Seuil haut',
    rangeHint:
      'Une valeur hors de ces seuils est signalée et figure dans votre rapport. Un seul seuil suffit.',
    existingTitle: 'Cette mesure existe déjà',
    existingMessage: 'Elle sera mise à jour et gardera ses valeurs.',
    archivedMessage:
      'Elle est archivée. Son suivi reprendra, avec ses valeurs.',
  },
  unitChange: {
    convert: {
      title: 'Convertir vos valeurs ?',
      message:
        'Toutes les valeurs seront converties. Par exemple, {{before}} devient {{after}}.',
      confirm: 'Convertir',
    },
    relabel: {
      title: 'Vos valeurs ne seront pas converties',
      message:
        '{{before}} deviendrait {{after}}. Ne changez l’unité que si elle était erronée. Pour passer à une autre unité, ajoutez une nouvelle mesure.',
      confirm: 'Changer l’unité',
    },
  },
  valueForm: {
    title: 'Mesure',
    parameter: 'Qu’avez-vous mesuré ?',
    otherParameter: 'Autre chose',
    value: 'Valeur',
    convertTo: 'Convertir en {{value}}',
    added: 'Valeur ajoutée : {{name}} {{value}}',
  },
  errors: {
    nameTaken: 'Une de vos mesures porte déjà ce nom',
    highBelowLow: 'Le seuil haut ne peut pas être inférieur au seuil bas',
    noParameter: 'Choisissez ce que vous avez mesuré',
    positive: 'Saisissez un nombre supérieur à 0',
    celsiusRange: 'Saisissez une température de 25 à 45 °C',
    fahrenheitRange: 'Saisissez une température de 77 à 113 °F',
    looksLikeFahrenheit:
      'Cette valeur semble être en °F, mais votre température est notée en °C',
    looksLikeCelsius:
      'Cette valeur semble être en °C, mais votre température est notée en °F',
  },
  fever: {
    title: 'Fièvre · {{temperature}}',
    heading: 'Appelez votre équipe maintenant',
    message:
      'Avec un cathéter central, toute fièvre nécessite un appel urgent à votre équipe soignante, de jour comme de nuit.',
    unreachable: 'Si vous n’arrivez pas à la joindre, appelez les secours.',
    instructions: 'Consignes de votre équipe',
    emergencyCard: 'Carte d’urgence',
  },
};
