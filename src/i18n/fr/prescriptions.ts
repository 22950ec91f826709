import type { prescriptions as english } from '../en/prescriptions';
import type { Translation } from '../translation.type';

export const prescriptions: Translation<typeof english> = {
  title: 'Prescriptions',
  add: 'Ajouter une prescription',
  activeCount_one: '{{count}} en cours',
  activeCount_other: '{{count}} en cours',
  everyDay: 'Tous les jours',
  asNeeded: 'Si besoin',
  doseCount_one: '{{count}} prise par jour',
  doseCount_other: '{{count}} prises par jour',
  hours: {
    range: 'de {{start}} à {{end}}',
    from: 'à partir de {{start}}',
    until: 'jusqu’à {{end}}',
  },
  fromDate: 'à partir du {{date}}',
  untilDate: 'jusqu’au {{date}}',
  phases: { active: 'En cours', upcoming: 'À venir', ended: 'Terminée' },
  showOlder: 'Voir les plus anciennes ({{number}})',
  empty: {
    title: 'Aucune prescription',
    message:
      'Recopiez votre prescription pour noter chaque poche en un ou deux gestes.',
  },
  weekly: {
    title: '{{category}} par semaine',
    nights_one: 'L sur {{count}} nuit',
    nights_other: 'L sur {{count}} nuits',
    days_one: 'L sur {{count}} jour',
    days_other: 'L sur {{count}} jours',
  },
  form: {
    newTitle: 'Nouvelle prescription',
    editTitle: 'Prescription',
    type: 'Type',
    productHints: {
      PN: 'Par exemple «\u00a0Poche avec lipides\u00a0».',
      EN: 'Par exemple «\u00a0Nutrition de nuit\u00a0».',
      IV: 'Par exemple «\u00a0NaCl 0,9\u00a0%\u00a0».',
    },
    amounts: 'Total pour une journée',
    volume: 'Volume',
    energy: 'Énergie',
    doses: 'Prises par jour',
    dosesHint:
      'Seulement si le total est donné en plusieurs fois, par exemple en bolus.',
    doseVolume: 'Chaque prise est de {{volume}}.',
    approximateDoseVolume: 'Chaque prise est d’environ {{volume}}.',
    days: 'Jours',
    asNeededHint: 'Sans jour prévu. Notez-la quand elle est passée.',
    hours: 'Horaires',
    startTime: 'Heure de début',
    endTime: 'Heure de fin',
    startTimeRequired: 'Indiquez aussi l’heure de début',
    remindMe: 'Me le rappeler',
    remindMeHint: 'Avant l’heure de début, chaque jour prévu.',
    dates: 'Dates',
    startDate: 'Date de début',
    endDate: 'Date de fin',
    noEndDate: 'Aucune',
    saved: 'Prescription enregistrée',
  },
  change: {
    title: 'Modifier la prescription',
    question: 'À partir de quand ?',
    previousValue: 'Avant : {{value}}',
    unchangedEnergy: 'Inchangée. À vérifier avec le nouveau volume.',
    effectiveDate: 'Date d’effet',
    fromStart: 'Depuis le début',
    datedHint:
      'Les jours précédents gardent l’ancienne prescription. À partir de cette date, vos saisies sont comparées à la nouvelle.',
    correctionHint:
      'Pour corriger une erreur : tous les jours depuis le début sont comparés à la prescription corrigée. Les volumes reçus ne changent pas.',
    outOfRange:
      'Choisissez une date entre le début et la fin de la prescription',
    saved: 'Prescription modifiée à partir du {{date}}',
    apply: 'Appliquer',
    corrected: 'Prescription corrigée',
  },
  end: {
    action: 'Arrêter cette prescription',
    title: 'Arrêter cette prescription aujourd’hui ?',
    message: 'Elle ne sera plus proposée, mais restera dans votre historique.',
    confirm: 'Arrêter',
    done: 'Prescription arrêtée',
  },
  delete: {
    confirm: 'Oui, supprimer',
    title: 'Supprimer cette prescription ?',
    message:
      'Vos saisies sont conservées. Si votre équipe y a mis fin, arrêtez-la plutôt : elle restera dans votre historique.',
    changeMessage:
      'La précédente ({{product}}) ne reprendra pas : son dernier jour reste le {{date}}. Pour la poursuivre, ouvrez-la et retirez sa date de fin. Vos saisies sont conservées.',
    done: 'Prescription supprimée',
  },
};
