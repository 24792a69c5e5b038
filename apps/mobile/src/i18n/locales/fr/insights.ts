import type { Translation } from '../../translation';

export const insights: Translation['insights'] = {
  checkIn: 'Noter l’humeur du jour',
  progress: {
    title: '{{logged}}/{{total}} jours notés',
    remaining_one: 'Encore {{count}} jour à noter avant votre première observation.',
    remaining_other:
      'Encore {{count}} jours à noter avant votre première observation, pas forcément d’affilée.',
  },
  heatmapTitle: '28 derniers jours',
  calendar: 'Calendrier',
  noCheckIns: 'Aucune humeur notée',
  scoreSummary_one: '{{count}} jour noté, humeur de {{average}}',
  scoreSummary_other: '{{count}} jours notés, humeur moyenne de {{average}}',
  daysWith_one: '{{count}} jour avec',
  daysWith_other: '{{count}} jours avec',
  daysWithout_one: '{{count}} jour sans',
  daysWithout_other: '{{count}} jours sans',
  factor: {
    sleep: '7 h de sommeil ou plus',
    steps: '8 000 pas ou plus',
  },
  evidence: {
    early: 'Peut-être un hasard',
    likely: 'Lien probable',
    strong: 'Lien net',
  },
  evidenceMeaning: {
    early:
      'C’est ce que montrent vos données jusqu’ici, mais ce lien n’est pas fiable. Le hasard, le jour de la semaine ou une lente évolution de votre humeur pourraient l’expliquer. Nous continuons à le suivre.',
    likely:
      'Il est peu probable que ce soit un simple hasard. Ce lien tient sur au moins trois semaines de données, même compte tenu des week-ends et des lentes évolutions de votre humeur. Il peut encore s’estomper avec le temps.',
    strong:
      'Il est très peu probable que ce soit un simple hasard. Ce lien tient sur au moins six semaines de données, même compte tenu des week-ends et des lentes évolutions de votre humeur.',
  },
  patterns: {
    title: 'Ce qui est lié à votre humeur',
    summary: 'Pour chaque élément, votre humeur les jours avec et les jours sans.',
    empty:
      'Rien à comparer pour l’instant. Cochez vos habitudes et étiquetez vos activités : les liens apparaîtront ici.',
    dayCounts: '{{withCount}} jours avec, {{withoutCount}} sans',
    nextDay: 'Le lendemain {{gap}} · {{evidence}}',
    showAll: 'Tout afficher',
    showFewer: 'Afficher moins',
    noDifference: 'Aucun écart jusqu’ici',
  },
  unqualified: {
    missing: 'Pour comparer, il manque : {{days}}',
    footnote:
      'Une comparaison demande {{minimum}} jours notés avec l’habitude et {{minimum}} sans. Inutile de sauter un jour pour autant.',
  },
  weekdays: {
    title: 'Humeur par jour de la semaine',
    mostStable: 'Le {{weekday}} est votre jour le plus stable.',
    mostStableSoFar: 'Jusqu’ici, le {{weekday}} a été votre jour le plus stable.',
    noneStable: 'Aucun jour ne ressort encore comme le plus stable.',
  },
  trend: {
    title: 'Évolution de l’humeur',
    summary:
      'Votre moyenne sur {{days}} jours était de {{first}} au départ. La plus récente est de {{last}}.',
  },
  detail: {
    title: 'Lien avec l’humeur',
    unavailable: 'Pas assez de jours',
    sameDay: {
      title: 'Le jour même',
      higher: 'Ces jours-là, votre humeur moyenne était plus haute de {{gap}}.',
      lower: 'Ces jours-là, votre humeur moyenne était plus basse de {{gap}}.',
      none: 'Votre humeur était à peu près la même dans les deux cas.',
    },
    nextDay: {
      title: 'Le lendemain',
      higher: 'Le jour suivant, votre humeur moyenne était plus haute de {{gap}}.',
      lower: 'Le jour suivant, votre humeur moyenne était plus basse de {{gap}}.',
      none: 'Aucun lien fiable avec l’humeur du lendemain pour l’instant.',
    },
    footnote:
      'D’après vos humeurs notées du {{start}} au {{end}}, sur une échelle de 1 à 5. Les chiffres sont arrondis. Un lien montre ce qui va ensemble, pas une cause.',
  },
  day: {
    edit: 'Modifier cette journée',
    checkIn: 'Noter cette journée',
    habitDone: '{{name}} : fait',
    habitNotDone: '{{name}} : non fait',
    journal: 'Journal',
    noJournalEntry: 'Aucune entrée pour ce jour.',
    editJournalEntry: 'Modifier l’entrée',
  },
};
