import type { guide as english } from '../en/guide';
import type { Translation } from '../translation.type';

export const guide: Translation<typeof english> = {
  search: 'Rechercher dans le guide',
  searchPlaceholder: 'Rechercher',
  groups: { terms: 'Les mots à connaître', figures: 'Comprendre les chiffres' },
  noResultTitle: 'Aucun résultat',
  noResultMessage:
    'Essayez un autre mot, ou demandez à votre équipe soignante.',
  clearSearch: 'Afficher tous les sujets',
  notice:
    'Ce guide explique des mots et des chiffres. Pour toute question sur votre traitement, adressez-vous à votre équipe soignante.',
  topics: {
    shortBowel: {
      title: 'Syndrome du grêle court (SGC)',
      text: 'L’intestin grêle est trop court pour absorber assez d’eau, de sels et de nutriments à partir des aliments et des boissons. Ce syndrome fait le plus souvent suite à une opération\u00a0; certaines personnes l’ont dès la naissance.',
    },
    PN: {
      title: 'Nutrition parentérale (NP)',
      text: 'Une nutrition liquide qui va directement dans le sang par un cathéter central, sans passer par l’intestin. Une pompe fait passer chaque poche en plusieurs heures, souvent la nuit. On parle aussi de NPAD.',
    },
    EN: {
      title: 'Nutrition entérale (NE)',
      text: 'Une alimentation liquide qui arrive dans l’estomac ou l’intestin par une sonde ou un bouton de gastrostomie. Elle passe lentement avec une pompe, ou en plusieurs prises appelées bolus.',
    },
    centralLine: {
      title: 'Cathéter central',
      text: 'Un tube fin et souple qui se termine dans une grosse veine près du cœur et reste en place entre les perfusions. Le cathéter tunnellisé, le PICC et la chambre implantable sont des cathéters centraux.',
    },
    stoma: {
      title: 'Stomie',
      text: 'Une ouverture sur le ventre, créée par un chirurgien, par laquelle l’intestin se vide dans une poche. Son nom dépend de la partie de l’intestin\u00a0: jéjunostomie, iléostomie ou colostomie.\n\nDans Steadyline, notez ce que vous videz comme une selle, avec son volume.',
    },
    rehydration: {
      title: 'Solution de réhydratation (SRO)',
      text: 'Une boisson faite d’eau, de sel et de sucre en quantités précises, que l’intestin absorbe ensemble. Steadyline la compte à part de vos autres boissons.',
    },
    bristol: {
      title: 'Échelle de Bristol',
      text: 'Sept types pour décrire une selle, de dure à liquide. Ce choix est facultatif.',
    },
    balance: {
      title: 'Bilan hydrique',
      text: 'Les apports moins les pertes, de minuit à minuit. Apports\u00a0: nutrition parentérale et entérale, hydratation IV et boissons. Pertes\u00a0: urines, selles, vomissements ou drain, et couches. Les aliments, la sueur et les saisies sans volume ne sont pas comptés.\n\nUne perfusion de nuit compte le jour où elle a commencé, une fois terminée.\n\nLe bilan est partiel si la journée n’a aucun volume d’urines ou de couche, ou si une perfusion ou une nutrition est en cours ou n’est pas notée. Les journées partielles sont exclues de la moyenne.',
    },
    adherence: {
      title: 'Reçu sur prescrit (%)',
      text: 'Le volume reçu divisé par le volume prescrit, ce que les équipes appellent l’observance\u00a0: 1\u00a0800 sur 2\u00a0000\u00a0mL font 90\u00a0%. Une prescription passée en plusieurs poches ou prises ne compte qu’une fois. Une poche branchée après minuit compte pour le nouveau jour, qui peut alors afficher 200\u00a0%.\n\nUne perfusion non passée compte pour 0\u00a0%. Une perfusion non notée est exclue, et indiquée à côté du pourcentage. L’hydratation IV n’entre pas dans le pourcentage de la parentérale.',
    },
    averages: {
      title: 'Moyennes par jour',
      text: 'Le total de la période, divisé par le nombre de jours qui ont une valeur. Un jour sans saisie est exclu\u00a0; un 0 noté compte. Les totaux d’aujourd’hui sont exclus tant que la journée n’est pas finie, sauf s’il n’y a aucun autre jour.\n\nPour la nutrition parentérale et entérale, un jour de pause compte pour 0\u00a0: 2\u00a0000\u00a0mL sur cinq nuits font 10\u00a0L par semaine.',
    },
    perKg: {
      title: 'Chiffres par kg',
      text: 'Le chiffre du jour divisé par le dernier poids noté ce jour-là ou avant, sinon par le poids du profil. 900\u00a0mL pour un enfant de 9\u00a0kg font 100\u00a0mL/kg.',
    },
    qol: {
      title: 'Score de qualité de vie',
      text: 'Chacune des cinq réponses donne de 0 à 20 points, pour un score sur 100. Moins de fatigue et de douleur donnent plus de points, tout comme un meilleur sommeil, un meilleur moral et plus de vie sociale. Plus le score est haut, meilleure est la journée.',
    },
    nappies: {
      title: 'Volume d’une couche',
      text: 'Le poids de la couche utilisée moins celui d’une couche sèche, 1\u00a0g comptant pour 1\u00a0mL. Une couche de 145\u00a0g pour un poids à sec de 25\u00a0g fait 120\u00a0mL. Une couche mixte compte une seule fois dans le bilan.',
    },
    targets: {
      title: 'Valeurs basses et élevées',
      text: 'Une valeur est signalée quand elle sort des seuils ou de l’objectif que vous avez saisis. Une valeur égale au seuil n’est pas signalée.\n\nLes urines ne sont signalées qu’une fois la journée finie. Les couches mouillées et mixtes comptent pour l’objectif d’urines, et celles qui ne contiennent que des selles pour l’objectif de selles. La solution de réhydratation ne compte pas dans la limite de boissons.',
    },
    collection: {
      title: 'Recueil de 24 ou 48\u00a0heures',
      text: 'Le total de vos saisies, de l’heure de début à l’heure de fin (non comprise), quelle que soit la date. Un total de 48\u00a0heures est divisé par deux pour obtenir le chiffre par 24\u00a0heures, comparé à votre recueil précédent.',
    },
  },
};
