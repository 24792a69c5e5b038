import type { Examples } from '../locale';

export const examples: Examples = {
  comparison: [
    'In deinen Check-ins war deine Stimmung {comparison}.',
    'Laut deinen Einträgen lag deine Stimmung {comparison}.',
    'Im Rückblick war deine Stimmung {comparison}.',
  ],
  habitCount: [
    'Du hast {habit} {days} abgehakt.',
    'Laut deinen Einträgen hast du {habit} {days} erledigt.',
    'Eingetragen hast du {habit} {days}.',
  ],
  stableWeekday: [
    'Am stabilsten war deine Stimmung bisher am {weekday}.',
    'Am wenigsten schwankte deine Stimmung bislang am {weekday}.',
    'Am gleichmäßigsten war deine Stimmung bis jetzt am {weekday}.',
  ],
  bestDay: [
    'Am höchsten war deine Stimmung am {weekday}.',
    'Ihren höchsten Wert hatte deine Stimmung am {weekday}.',
    'Den Höchstwert erreichte deine Stimmung am {weekday}.',
  ],
  summary: [
    'Deine Stimmung lag im Schnitt bei {average}.',
    'In deinen Check-ins lag deine Stimmung durchschnittlich bei {average}.',
    'Laut deinen Einträgen lag deine Stimmung im Mittel bei {average}.',
  ],
  earlyEvidence: [
    'Vielleicht ist das Zufall, wir beobachten es weiter.',
    'Das kann noch Zufall sein.',
    'Für ein Muster ist es noch zu früh.',
  ],
  likelyEvidence: [
    'Das ist wahrscheinlich ein echtes Muster.',
    'Hier scheint sich ein Muster abzuzeichnen.',
    'Vermutlich gibt es da einen Zusammenhang.',
  ],
  strongEvidence: [
    'Dieses Muster hat sich über längere Zeit bestätigt.',
    'Der Zusammenhang zeigt sich beständig in deinen Einträgen.',
    'Das Muster ist über die Zeit stabil geblieben.',
  ],
  weekQuestion: [
    'Was war in jener Woche anders?',
    'Was fällt dir auf, wenn du an die Woche zurückdenkst?',
    'Was ist dir aus jenen Tagen in Erinnerung geblieben?',
  ],
  moreData: [
    'Jeder Check-in ergänzt das Bild.',
    'Wir schauen, wie es sich entwickelt.',
    'Mit jedem Eintrag wird das Bild klarer.',
  ],
  habitDue: [
    'Heute steht {habit} auf deiner Liste.',
    'Für heute hast du {habit} geplant.',
    'Auf deinem Plan steht heute {habit}.',
  ],
  lowDays: [
    'Die letzten Tage waren wohl schwer.',
    'Es klingt, als wäre es zuletzt anstrengend gewesen.',
    'Die vergangenen Tage haben dich vielleicht Kraft gekostet.',
  ],
  goodDays: [
    'Die letzten Tage liefen offenbar gut.',
    'Es klingt, als wäre es dir zuletzt gut gegangen.',
    'Die vergangenen Tage waren wohl schön.',
  ],
  keepGoing: [
    'Bleib auch heute dran.',
    'Heute kannst du daran anknüpfen.',
    'Nimm dir auch heute Zeit dafür.',
  ],
  pickTime: [
    'Leg heute eine Uhrzeit dafür fest.',
    'Such dir heute einen passenden Moment dafür aus.',
    'Schau, wann du heute Zeit dafür hast.',
  ],
  linkRoutine: [
    'Verbinde sie mit etwas, das du ohnehin tust.',
    'Du könntest sie an deine übliche Routine knüpfen.',
    'Verknüpfe sie mit einem vertrauten Moment in deinem Tag.',
  ],
  easyMoment: [
    'Sei freundlich zu dir und such dir heute einen ruhigen Moment für {habit}.',
    'Geh es sanft an und wähle einen entspannten Moment für {habit}.',
    'Lass dir Zeit und finde heute einen passenden Moment für {habit}.',
  ],
  takeBreak: [
    'Gönn dir heute eine kurze Pause.',
    'Melde dich heute bei jemandem, dem du vertraust.',
    'Nimm dir heute einen Moment zum Ausruhen.',
  ],
  pause: [
    'Halte heute kurz inne.',
    'Gönn dir heute einen ruhigen Moment.',
    'Nimm dir heute etwas Zeit für dich.',
  ],
  notice: [
    'Spür nach, wie es dir gerade geht.',
    'Schau, was dir um dich herum auffällt.',
    'Achte auf eine Kleinigkeit, die dir gefällt.',
  ],
  repeatActivity: [
    'Nimm dir heute Zeit für etwas, das dir Freude gemacht hat.',
    'Wiederhole heute etwas, das dir gefallen hat.',
    'Mach heute wieder etwas, das du genossen hast.',
  ],
  invitation: ['Lass dir Zeit.', 'Ein paar Worte genügen.', 'Denk an deinen Tag zurück.'],
  lowQuestion: [
    'Was war heute am schwersten für dich?',
    'Was würde dich gerade ein wenig trösten?',
    'Was würdest du einem lieben Menschen nach so einem Tag sagen?',
  ],
  neutralQuestion: [
    'Was ist dir heute aufgefallen?',
    'Welcher Moment von heute geht dir noch durch den Kopf?',
    'Was hast du heute an dir bemerkt?',
  ],
  highQuestion: [
    'Was hat dich heute zum Lächeln gebracht?',
    'Welchen Moment von heute möchtest du in Erinnerung behalten?',
    'Wofür bist du heute dankbar?',
  ],
  tasksQuestion: [
    'Welche Aufgabe hat dich heute am meisten beschäftigt?',
    'Wie ging es dir heute mit deinen Aufgaben?',
    'Was hast du heute bei deinen Aufgaben gelernt?',
  ],
  peopleQuestion: [
    'An wen hast du heute gedacht, und warum?',
    'Was würdest du jemandem gern von deinem Tag erzählen?',
    'Was hast du dir heute von anderen gewünscht?',
  ],
  leisureQuestion: [
    'Wie hast du dich heute in deiner freien Zeit gefühlt?',
    'Welche Aktivität ist dir heute im Kopf geblieben?',
    'Was hast du heute nur für dich getan?',
  ],
  energyQuestion: [
    'Wie hat sich deine Energie im Lauf des Tages verändert?',
    'Was braucht dein Körper gerade?',
    'Welche Art von Erholung würde dir heute guttun?',
  ],
  tensionQuestion: [
    'Was hat dich heute belastet?',
    'Was würde dir gerade helfen, zur Ruhe zu kommen?',
    'Was möchtest du heute loslassen?',
  ],
};
