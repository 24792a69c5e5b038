import type { Translation } from '../../translation';

export const challenges: Translation['challenges'] = {
  title: 'Desafios',
  summary: 'Cinco pequenas metas, no seu ritmo',
  activeCount: '{{activeCount}} em andamento',
  introduction: 'O progresso é contado automaticamente desde o dia em que você começa.',
  name: {
    mood_streak: 'Uma semana seguida',
    journal_days: 'Querido diário',
    all_habits: 'Dia completo',
    mood_total: 'Conheça-se melhor',
    sleep_days: 'Sono em dia',
  },
  goal: {
    mood_streak: 'Registre seu humor por {{target}} dias seguidos',
    journal_days: 'Escreva no diário em {{target}} dias diferentes',
    all_habits: 'Cumpra todos os seus hábitos em {{target}} dias diferentes',
    mood_total: 'Registre seu humor por {{target}} dias no total',
    sleep_days: 'Durma pelo menos 7 horas em {{target}} noites',
  },
  progress: '{{progress}} de {{target}} dias',
  startedOn: 'Desde {{date}}',
  completed: 'Concluído',
  start: 'Começar',
  restart: 'Recomeçar',
  abandon: 'Abandonar',
  actionLabel: '{{action}}: {{name}}',
  abandonTitle: 'Abandonar este desafio?',
  abandonMessage: 'Você pode recomeçar do zero quando quiser.',
  keepGoing: 'Continuar',
  celebration: 'Parabéns! Você concluiu o desafio “{{name}}”.',
  note: {
    needsSleepData:
      'Precisa dos dados de sono do app Saúde da Apple. Você pode conectá-lo em Ajustes.',
    noSleepData:
      'Precisa de dados de sono. O app Saúde da Apple não tem noites recentes ou o acesso ao sono está desativado.',
    healthUnavailable: 'Precisa de dados de sono, que o app não consegue ler neste aparelho.',
    needsHabit: 'Adicione um hábito para que os dias contem.',
  },
};
