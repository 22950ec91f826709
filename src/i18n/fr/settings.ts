import type { settings as english } from '../en/settings';
import type { Translation } from '../translation.type';

export const settings: Translation<typeof english> = {
  sections: { care: 'Mes soins', phone: 'Ce téléphone', help: 'Aide' },
  targets: 'Objectifs',
  collection: 'Recueil',
  emergencyCard: 'Carte d’urgence',
  language: 'Langue',
  appearance: 'Apparence',
  followSystem: 'Comme le téléphone',
  light: 'Claire',
  dark: 'Sombre',
  eraseData: 'Effacer toutes les données',
  storageNotice:
    'Votre journal n’existe que sur ce téléphone. Les sauvegardes iCloud et Android ne l’incluent pas : pensez à le sauvegarder vous-même.',
  guide: 'Guide',
  about: 'À propos',
  profile: {
    title: 'Profil',
    edit: 'Modifier le profil',
    saved: 'Profil enregistré',
    patient: 'Personne suivie',
    alias: 'Nom ou surnom',
    body: 'Âge, poids et taille',
    birthDate: 'Date de naissance',
    weight: 'Poids',
    weightHint: 'Noté aussi comme poids du jour',
    emptyWeightHint: 'Les pesées déjà notées sont conservées',
    height: 'Taille',
    medical: 'Suivi médical',
    diagnosis: 'Diagnostic',
    doctorName: 'Médecin référent',
    doctorNotes: 'Notes du médecin',
    nutrition: 'Nutrition à domicile',
  },
  tracking: {
    title: 'Mon suivi',
    message:
      'Choisissez les cartes de votre journal. Si vous en masquez une, ses saisies sont conservées et comptent toujours.',
  },
  categoryHints: {
    PN: 'Dans une veine, par un cathéter central',
    EN: 'Dans l’estomac ou l’intestin, par une sonde',
    IV: 'Perfusions en plus, comme le sérum physiologique',
    drink: 'Tout ce que vous buvez',
    urine: 'Volumes mesurés',
    stool: 'Ou débit de stomie',
    vomit: 'Autres pertes de liquide',
    nappy: 'Comptées ou pesées',
    qol: 'Cinq questions rapides par jour',
  },
};
