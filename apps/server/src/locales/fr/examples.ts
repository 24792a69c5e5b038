import type { Examples } from '../locale';

export const examples: Examples = {
  comparison: [
    'Dans votre suivi, votre humeur était {comparison}.',
    'Vos notes montrent que votre humeur a été {comparison}.',
    "D'après vos notes, votre humeur était {comparison}.",
  ],
  habitCount: [
    'Vous avez coché {habit} {days}.',
    'Vos notes montrent que vous avez suivi {habit} {days}.',
    "D'après votre suivi, vous avez validé {habit} {days}.",
  ],
  stableWeekday: [
    "Jusqu'ici, votre humeur a le moins varié le {weekday}.",
    "Pour l'instant, votre humeur a été la plus stable le {weekday}.",
    "Jusqu'à présent, votre humeur est restée la plus régulière le {weekday}.",
  ],
  bestDay: [
    'Votre humeur a été au plus haut le {weekday}.',
    'Dans votre suivi, votre humeur a atteint son maximum le {weekday}.',
    "D'après vos notes, votre humeur était au plus haut le {weekday}.",
  ],
  summary: [
    'Votre humeur a été en moyenne de {average}.',
    'Dans votre suivi, votre humeur moyenne était de {average}.',
    "D'après vos notes, votre humeur était en moyenne de {average}.",
  ],
  earlyEvidence: [
    "C'est peut-être une coïncidence, nous continuons à observer.",
    'Cela peut encore être un hasard.',
    'Il est trop tôt pour parler de tendance.',
  ],
  likelyEvidence: [
    "C'est probablement une vraie tendance.",
    'Une tendance semble se dessiner.',
    'Il y a sans doute un lien.',
  ],
  strongEvidence: [
    "Cette tendance s'est confirmée dans la durée.",
    'Ce lien est resté constant dans vos notes.',
    "La tendance s'est maintenue au fil du temps.",
  ],
  weekQuestion: [
    "Qu'est-ce qui était différent cette semaine-là ?",
    'Que remarquez-vous en repensant à cette semaine-là ?',
    'Que retenez-vous de ces journées ?',
  ],
  moreData: [
    'Chaque note complète le tableau.',
    'Nous verrons comment cela évolue.',
    'Le tableau se précisera au fil de vos notes.',
  ],
  habitDue: [
    'Votre liste du jour comprend {habit}.',
    "Aujourd'hui, vous avez {habit} au programme.",
    "Vous avez prévu {habit} aujourd'hui.",
  ],
  lowDays: [
    'Ces derniers jours semblent avoir été difficiles.',
    'Les journées ont peut-être été lourdes ces derniers temps.',
    'On dirait que ces derniers jours ont été éprouvants.',
  ],
  goodDays: [
    "Ces derniers jours semblent s'être bien passés.",
    'On dirait que vous allez bien ces derniers temps.',
    'Vos dernières journées semblent avoir été agréables.',
  ],
  keepGoing: [
    "Continuez sur cette lancée aujourd'hui.",
    "Vous pouvez garder ce rythme aujourd'hui.",
    "Réservez-lui un moment aujourd'hui aussi.",
  ],
  pickTime: [
    "Essayez de lui fixer une heure aujourd'hui.",
    "Réservez-lui aujourd'hui un moment qui vous convient.",
    'Voyez où lui faire une place dans votre journée.',
  ],
  linkRoutine: [
    "Essayez de l'associer à quelque chose que vous faites déjà.",
    'Vous pourriez la rattacher à votre routine.',
    'Associez-la à un moment familier de votre journée.',
  ],
  easyMoment: [
    'Prenez soin de vous et trouvez un moment tranquille pour {habit}.',
    'Allez-y en douceur et choisissez un moment calme pour {habit}.',
    "Prenez votre temps et gardez aujourd'hui un moment pour {habit}.",
  ],
  takeBreak: [
    "Accordez-vous une petite pause aujourd'hui.",
    "Vous pourriez parler aujourd'hui à une personne de confiance.",
    "Trouvez aujourd'hui un moment calme pour vous reposer.",
  ],
  pause: [
    "Faites une courte pause aujourd'hui.",
    "Accordez-vous un moment de calme aujourd'hui.",
    "Prenez un peu de temps pour vous aujourd'hui.",
  ],
  notice: [
    'Observez comment vous vous sentez.',
    'Voyez ce qui attire votre attention autour de vous.',
    'Remarquez un détail qui vous plaît.',
  ],
  repeatActivity: [
    "Prenez du temps aujourd'hui pour une chose qui vous a plu.",
    "Essayez de refaire aujourd'hui une activité que vous avez aimée.",
    "Choisissez une activité qui vous a plu et refaites-la aujourd'hui.",
  ],
  invitation: ['Prenez votre temps.', 'Quelques mots suffisent.', 'Écrivez librement.'],
  lowQuestion: [
    "Qu'est-ce qui a été le plus difficile aujourd'hui ?",
    "Qu'est-ce qui vous apporterait un peu de réconfort ?",
    'Que diriez-vous à un proche après une journée comme la vôtre ?',
  ],
  neutralQuestion: [
    'Que retenez-vous de votre journée ?',
    'Quel moment de la journée vous reste en tête ?',
    "Qu'avez-vous remarqué sur vous aujourd'hui ?",
  ],
  highQuestion: [
    "Qu'est-ce qui vous a fait sourire aujourd'hui ?",
    'Quel moment de la journée aimeriez-vous garder en mémoire ?',
    "Pour quoi avez-vous envie de dire merci aujourd'hui ?",
  ],
  tasksQuestion: [
    "Quelle tâche a le plus retenu votre attention aujourd'hui ?",
    "Comment avez-vous vécu vos tâches aujourd'hui ?",
    "Qu'avez-vous appris de vos tâches aujourd'hui ?",
  ],
  peopleQuestion: [
    "À qui avez-vous pensé aujourd'hui, et pourquoi ?",
    "Qu'aimeriez-vous raconter de votre journée à quelqu'un ?",
    "Qu'attendiez-vous de votre entourage aujourd'hui ?",
  ],
  leisureQuestion: [
    "Comment avez-vous vécu votre temps libre aujourd'hui ?",
    'Quelle activité de la journée vous reste en tête ?',
    "Qu'avez-vous fait pour vous aujourd'hui ?",
  ],
  energyQuestion: [
    'Comment votre énergie a-t-elle évolué au fil de la journée ?',
    'De quoi votre corps a-t-il besoin en ce moment ?',
    "Quel genre de repos vous conviendrait aujourd'hui ?",
  ],
  tensionQuestion: [
    "Qu'est-ce qui vous a pesé aujourd'hui ?",
    "Qu'est-ce qui vous aiderait à retrouver un peu de calme ?",
    "Qu'aimeriez-vous laisser derrière vous aujourd'hui ?",
  ],
};
