import type { diary as english } from '../en/diary';
import type { Translation } from '../translation.type';

export const diary: Translation<typeof english> = {
  stoolOfType: 'Selle · type {{bristol}}',
  nappyNames: {
    wet: 'Couche mouillée',
    stool: 'Couche avec selles',
    mixed: 'Couche mixte',
  },
  bristolMeanings: {
    1: 'petites billes dures et séparées',
    2: 'moulée et bosselée',
    3: 'moulée, craquelée en surface',
    4: 'moulée, lisse et souple',
    5: 'morceaux mous aux bords nets',
    6: 'pâteuse, sans forme nette',
    7: 'liquide, sans morceau solide',
  },
  qol: {
    dimensions: {
      fatigue: 'Fatigue',
      pain: 'Douleur',
      sleep: 'Sommeil',
      mood: 'Moral',
      social: 'Vie sociale',
    },
  },
};
