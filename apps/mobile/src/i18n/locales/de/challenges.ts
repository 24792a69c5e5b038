import type { Translation } from '../../translation';

export const challenges: Translation['challenges'] = {
  title: 'Challenges',
  summary: 'Fünf kleine Ziele in deinem Tempo',
  activeCount: '{{activeCount}} aktiv',
  introduction: 'Ab dem Start zählen die Tage automatisch.',
  name: {
    mood_streak: 'Eine Woche am Stück',
    journal_days: 'Liebes Tagebuch',
    all_habits: 'Alles abgehakt',
    mood_total: 'Lern dich kennen',
    sleep_days: 'Ausgeschlafen',
  },
  goal: {
    mood_streak: 'Trage deine Stimmung {{target}} Tage in Folge ein',
    journal_days: 'Schreibe an {{target}} Tagen Tagebuch',
    all_habits: 'Erledige an {{target}} Tagen alle Gewohnheiten',
    mood_total: 'Trage deine Stimmung an insgesamt {{target}} Tagen ein',
    sleep_days: 'Schlafe in {{target}} Nächten mindestens 7 Stunden',
  },
  progress: '{{progress}} von {{target}} Tagen',
  startedOn: 'Seit {{date}}',
  completed: 'Geschafft',
  start: 'Starten',
  restart: 'Neu starten',
  abandon: 'Beenden',
  actionLabel: '{{action}}: {{name}}',
  abandonTitle: 'Diese Challenge beenden?',
  abandonMessage: 'Du kannst sie jederzeit von vorn beginnen.',
  keepGoing: 'Weitermachen',
  celebration: 'Stark! Du hast die Challenge „{{name}}“ geschafft.',
  note: {
    needsSleepData: 'Dafür sind Schlafdaten nötig. Verbinde Apple Health in den Einstellungen.',
    noSleepData:
      'Dafür sind Schlafdaten nötig. Apple Health hat keine aktuellen, oder der Zugriff darauf ist aus.',
    healthUnavailable:
      'Dafür sind Schlafdaten nötig, die die App auf diesem Gerät nicht lesen kann.',
    needsHabit: 'Füge eine Gewohnheit hinzu, damit deine Tage zählen.',
  },
};
