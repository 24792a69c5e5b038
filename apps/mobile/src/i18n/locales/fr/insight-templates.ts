import type { Translation } from '../../translation';

export const insightTemplates: Translation['insightTemplates'] = {
  factor:
    'Les jours {{condition}}, votre humeur était en moyenne {{difference}} ({{withCount}} jours avec, {{withoutCount}} sans).',
  next_day:
    'Au lendemain des jours {{condition}}, votre humeur était en moyenne {{difference}} ({{withCount}} jours avec, {{withoutCount}} sans).',
  condition: {
    habit: 'où vous avez tenu l’habitude « {{name}} »',
    tag: 'portant l’étiquette « {{name}} »',
    sleep: 'avec au moins {{hours}} heures de sommeil',
    steps: 'avec au moins {{steps}} pas',
  },
  higher_one: 'plus haute de {{gap}} point',
  higher_other: 'plus haute de {{gap}} points',
  lower_one: 'plus basse de {{gap}} point',
  lower_other: 'plus basse de {{gap}} points',
  evidence: {
    early: 'Cela peut encore être un hasard : nous continuons à suivre ce lien.',
    likely: 'Ce n’est probablement pas un hasard.',
    strong: 'Il est très peu probable que ce soit un hasard.',
  },
  moodChange:
    'Cette semaine-là, votre humeur moyenne ({{average}}) était {{difference}} qu’au cours des semaines précédentes.',
  habitChange_zero:
    'Cette semaine-là, vous avez mis en pause l’habitude « {{name}} », après l’avoir tenue {{previousCount}} jours la semaine précédente.',
  habitChange_one:
    'Cette semaine-là, vous avez tenu l’habitude « {{name}} » un jour, contre {{previousCount}} la semaine précédente.',
  habitChange_other:
    'Cette semaine-là, vous avez tenu l’habitude « {{name}} » {{count}} jours, contre {{previousCount}} la semaine précédente.',
  stableWeekday:
    'Jusqu’ici, le {{weekday}} est votre jour le plus stable, avec une moyenne de {{average}} ({{dayCount}} jours notés).',
  bestDay:
    'Votre meilleur jour a été le {{weekday}} : {{score}} sur 5, pour une moyenne de {{average}}.',
  summary: 'Sur {{dayCount}} jours notés, votre humeur moyenne était de {{average}} sur 5.',
  topScore_one: 'Vous avez atteint une fois votre meilleur score, {{score}} sur 5.',
  topScore_other: 'Vous avez atteint {{count}} fois votre meilleur score, {{score}} sur 5.',
  sameScore: 'Elle était la même à chaque fois.',
  notCausal: 'Cela ne veut pas dire que l’habitude en est la cause.',
  coaching: {
    linked_habit: {
      1: 'Votre humeur a été en moyenne {{difference}} les jours où vous avez tenu l’habitude « {{name}} ».',
    },
    gentle_habit: {
      1: 'Ces derniers jours semblent avoir été éprouvants. Garder l’habitude « {{name}} » est une façon simple de prendre soin de vous.',
    },
    continue_habit: {
      1: 'Vous tenez un bon rythme avec l’habitude « {{name}} » : {{doneCount}} fois sur {{scheduledCount}} ces sept derniers jours.',
      2: 'Vous tenez bien l’habitude « {{name}} » : {{doneCount}} jours sur les {{scheduledCount}} prévus depuis une semaine.',
      3: 'Vous avez tenu l’habitude « {{name}} » {{doneCount}} jours sur les sept derniers.',
    },
    plan_habit: {
      1: 'Vous avez coché l’habitude « {{name}} » {{doneCount}} fois ces sept derniers jours.',
      2: 'Vous avez tenu l’habitude « {{name}} » {{doneCount}} fois en une semaine. C’est une bonne base.',
      3: 'Vous avez trouvé du temps pour l’habitude « {{name}} » {{doneCount}} jours sur les sept derniers.',
    },
    start_habit: {
      1: 'L’habitude « {{name}} » est sur votre liste.',
      2: 'Voici une nouvelle occasion de tenir l’habitude « {{name}} ».',
      3: 'C’est un bon jour pour l’habitude « {{name}} ».',
    },
  },
  tips: {
    habit: {
      1: 'Réservez-lui aujourd’hui un moment qui vous arrange.',
      2: 'Aujourd’hui, associez-la à une chose que vous faites déjà.',
      3: 'Prenez un instant aujourd’hui pour vous rappeler pourquoi vous l’avez choisie.',
      4: 'Laissez-vous un petit mot là où vous le verrez aujourd’hui.',
      5: 'Prévoyez un petit plaisir une fois qu’elle sera cochée aujourd’hui.',
      6: 'S’il vous faut quelque chose pour aujourd’hui, préparez-le dès maintenant.',
      7: 'Pensez à un imprévu possible aujourd’hui, et à la façon de le contourner.',
      8: 'En la cochant aujourd’hui, prenez le temps d’observer ce que vous ressentez.',
      9: 'Mettez une alarme aujourd’hui, pour ne pas avoir à y penser.',
      10: 'Imaginez où vous serez aujourd’hui, le moment venu.',
      11: 'Cherchez ce qui la rendrait un peu plus agréable aujourd’hui.',
    },
    rest: {
      1: 'Ces derniers jours semblent avoir été éprouvants. Accordez-vous aujourd’hui dix minutes de calme, sans rien à accomplir.',
      2: 'La période a été dure. Aujourd’hui, envoyez un petit message à une personne de confiance.',
      3: 'Après des jours difficiles, les petites choses comptent. Savourez aujourd’hui une boisson chaude, sans vous presser.',
      4: 'Vous avez eu plusieurs jours difficiles. Quelques minutes à la lumière du jour, c’est déjà un bel objectif.',
      5: 'La semaine n’a pas été facile. Aujourd’hui, parlez-vous comme à une personne qui vous est chère.',
    },
    reflect: {
      1: 'Faites une pause aujourd’hui, respirez trois fois lentement et observez ce que vous ressentez.',
      2: 'Sortez cinq minutes aujourd’hui, en laissant le téléphone dans votre poche.',
      3: 'Ce soir, écrivez une phrase sur un moment que vous aimeriez retenir.',
      4: 'Faites signe aujourd’hui à quelqu’un dont vous n’avez pas de nouvelles depuis un moment.',
      5: 'Prévoyez un petit plaisir pour aujourd’hui.',
    },
    savor: {
      1: 'Vous avez passé une bonne semaine. Refaites aujourd’hui une chose qui vous a plu.',
      2: 'Ces derniers jours ont été bons. Notez ce qui s’est bien passé, pour le jour où vous en aurez besoin.',
      3: 'La période a été belle. Aujourd’hui, remerciez une personne qui en a fait partie.',
      4: 'Votre humeur est bonne ces temps-ci. Photographiez aujourd’hui quelque chose qui vous fait sourire.',
      5: 'Après une bonne semaine, prenez deux minutes pour prévoir un moment agréable dans les jours à venir.',
    },
  },
};
