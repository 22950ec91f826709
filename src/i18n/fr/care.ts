import type { care as english } from '../en/care';
import type { Translation } from '../translation.type';

export const care: Translation<typeof english> = {
  targets: {
    title: 'Objectifs de votre équipe',
    message:
      'Saisissez uniquement ceux qu’elle vous a donnés. Laissez les autres vides.',
    note: 'Les objectifs apparaissent dans votre journal, sur les courbes et dans le rapport.',
    minUrineMl: 'Volume minimal d’urines par jour',
    maxStoolMl: 'Volume maximal de selles par jour',
    maxOtherDrinksMl: 'Limite de boissons par jour',
    hints: {
      minUrineMl: 'Un volume bas n’est signalé qu’une fois la journée finie.',
      maxStoolMl: 'Débit de stomie compris.',
      maxOtherDrinksMl: 'La solution de réhydratation n’est pas comptée.',
    },
    saved: 'Objectifs enregistrés',
  },
  collection: {
    name: 'Recueil de {{hours}}\u00a0heures',
    emptyTitle: 'Aucun recueil pour l’instant',
    emptyMessage:
      'Votre équipe peut vous demander de tout mesurer pendant 24 ou 48\u00a0heures. Démarrez ici et notez comme d’habitude\u00a0: vous aurez les totaux de cette période exacte.',
    start: 'Démarrer un recueil',
    startNow: 'Démarrer',
    length: 'Durée',
    hours: '{{hours}}\u00a0heures',
    startTitle: 'Début',
    instructions:
      'Notez urines, selles et boissons comme d’habitude. Tout compte, de l’heure de début à l’heure de fin (non comprise). Un rappel vous prévient quand c’est terminé.',
    started: 'Recueil démarré',
    deleted: 'Recueil supprimé. Ses saisies sont conservées.',
    edit: 'Modifier le recueil',
    finished: 'Terminé',
    resultsReady: 'Terminé\u00a0: voir les totaux',
    nappies: {
      wet: 'Couches mouillées',
      stool: 'Couches avec selles seules',
      mixed: 'Couches mixtes',
    },
    remaining: 'Reste {{duration}}',
    starts: 'Début\u00a0: {{time, uncapitalize}}',
    ends: 'Fin\u00a0: {{time, uncapitalize}}',
    soFar: 'Depuis le début',
    perDay: 'Par 24\u00a0heures',
    total: '{{volume}} en {{hours}}\u00a0h',
    previous: 'Avant\u00a0: {{volume}}/j',
    comparedWith: 'Comparé au recueil du {{date}}.',
    noVolume: 'Aucun volume noté',
    unmeasured_one: '{{count}} saisie sans volume',
    unmeasured_other: '{{count}} saisies sans volume',
    earlier: 'Recueils précédents',
    missing: 'Ce recueil a été supprimé',
  },
  emergency: {
    edit: 'Modifier la carte d’urgence',
    incompleteTitle: 'Complétez votre carte',
    incompleteMessage:
      'Remplissez-la avec votre équipe soignante, pour pouvoir la montrer en cas d’urgence.',
    fillIn: 'Remplir la carte',
    born: 'Né(e) le {{date}}',
    nutrition: {
      PN: 'Nutrition parentérale à domicile, par cathéter central',
      EN: 'Nutrition entérale à domicile, par sonde',
    },
    team: 'Équipe soignante',
    patient: 'Informations médicales',
    teamPhone: 'Téléphone de l’équipe',
    teamInstructions: 'Consignes de l’équipe',
    instructionsHint: 'Telles que votre équipe vous les a données.',
    allergies: 'Allergies',
    allergiesHint: 'S’il n’y en a pas, écrivez «\u00a0Aucune connue\u00a0».',
    diagnosis: 'Diagnostic',
    bowelAnatomy: 'Anatomie digestive',
    bowelAnatomyHint: 'Intestin restant et stomie éventuelle.',
    lineAndTube: 'Cathéter et sonde',
    lineAndTubeHint: 'Type, emplacement et date de pose.',
    prescriptions: 'Prescriptions en cours',
    dailyVolume: '{{volume}} par jour',
    notRecorded: 'Non renseigné',
    invalidPhone:
      'Saisissez un seul numéro, en chiffres. Indiquez un poste ou un second numéro dans les consignes.',
    textLength:
      '400 caractères au maximum, pour que la carte tienne sur une page',
    instructionsLength:
      '1\u00a0500 caractères au maximum, pour que la carte tienne sur une page',
    saved: 'Carte d’urgence enregistrée',
    call: 'Appeler mon équipe',
    addPhone: 'Ajouter le numéro',
    callFailed:
      'Ce téléphone n’a pas pu lancer l’appel. Composez le {{phone}}.',
    pdfTitle: 'PDF d’une page',
    pdfMessage: 'À imprimer, ou à envoyer à un proche aidant.',
    fileName: 'carte-urgence',
    footer:
      'Informations saisies par le patient ou un aidant dans Steadyline. Imprimé le {{date}}.',
  },
};
