import type { reminders as english } from '../en/reminders';
import type { Translation } from '../translation.type';

export const reminders: Translation<typeof english> = {
  title: 'Rappels',
  snooze: 'Rappeler dans {{duration}}',
  notifications: {
    occurrence: { title: '{{name}}', body: '{{when}}' },
    prescription: { title: 'À brancher : {{name}}', body: '{{when}}' },
    infusion: {
      title: 'Fin prévue : {{name}}',
      body: '{{when}}. Ouvrez l’application pour noter le volume reçu.',
    },
    collection: {
      title: 'Votre recueil est terminé',
      body: '{{when}}. Ouvrez l’application pour voir les totaux.',
    },
    neutral: {
      title: 'Vous avez un rappel',
      body: '{{when}}. Ouvrez l’application pour le voir.',
    },
    test: {
      title: 'Rappel de test',
      body: 'Les rappels fonctionnent sur ce téléphone.',
    },
    overflow: {
      title: 'Ouvrez Steadyline pour garder vos rappels',
      body: 'Un rappel vous attend. Ouvrez l’application pour programmer les suivants.',
    },
  },
  offset: {
    none: 'Pas de rappel',
    noneShort: 'Aucun',
    atTime: 'À l’heure prévue',
    before: '{{duration}} avant',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    custom: 'Autre',
    minutes: 'Minutes avant',
  },
  banners: {
    offTitle: 'Les rappels sont désactivés',
    offMessage: 'Votre agenda fonctionne, mais sans rappel.',
    allow: 'Activer les rappels',
    inexactTitle: 'Les rappels peuvent tarder',
    inexactMessage:
      'Autorisez « Alarmes et rappels » pour les recevoir à l’heure.',
    failedTitle: 'Rappels non programmés',
    failedMessage: 'Rien n’est perdu, mais des rappels peuvent manquer.',
  },
  settings: {
    on: 'Activés',
    off: 'Désactivés',
    late: 'Retard possible',
    failed: 'À vérifier',
    permissions: 'Autorisations',
    notifications: 'Notifications',
    exactAlarms: 'Alarmes à l’heure',
    statuses: {
      granted: 'Autorisées',
      denied: 'Refusées',
      undetermined: 'Non demandées',
    },
    next: 'Prochain rappel',
    nonePlanned: 'Aucun rappel prévu',
    nonePlannedHint: 'Ajoutez-en un à un événement ou à une prescription.',
    sendTest: 'Tester un rappel',
    testSent: 'Un rappel de test arrivera dans {{seconds}} secondes',
    notice:
      'Les rappels arrivent même quand l’application est fermée. Après un changement de fuseau horaire, ils peuvent sonner à la mauvaise heure tant que vous ne l’avez pas ouverte.',
    batteryNotice:
      'Si un rappel n’arrive pas, vérifiez que l’économiseur de batterie ne limite pas Steadyline.',
  },
};
