import type { Translation } from '../../translation';

export const challenges: Translation['challenges'] = {
  title: 'Retos',
  summary: 'Cinco pequeñas metas, a tu ritmo',
  activeCount: '{{activeCount}} en curso',
  introduction: 'El progreso se cuenta automáticamente desde el día en que empiezas.',
  name: {
    mood_streak: 'Una semana seguida',
    journal_days: 'Querido diario',
    all_habits: 'Día redondo',
    mood_total: 'Conócete mejor',
    sleep_days: 'Buen descanso',
  },
  goal: {
    mood_streak: 'Registra tu ánimo {{target}} días seguidos',
    journal_days: 'Escribe en tu diario {{target}} días distintos',
    all_habits: 'Cumple todos tus hábitos {{target}} días distintos',
    mood_total: 'Registra tu ánimo {{target}} días en total',
    sleep_days: 'Duerme al menos 7 horas en {{target}} noches',
  },
  progress: '{{progress}} de {{target}} días',
  startedOn: 'Desde el {{date}}',
  completed: 'Completado',
  start: 'Empezar',
  restart: 'Repetir',
  abandon: 'Abandonar',
  actionLabel: '{{action}}: {{name}}',
  abandonTitle: '¿Abandonar este reto?',
  abandonMessage: 'Puedes empezarlo de cero cuando quieras.',
  keepGoing: 'Seguir',
  celebration: '¡Bien hecho! Completaste el reto «{{name}}».',
  note: {
    needsSleepData: 'Necesita datos de sueño. Puedes conectar Salud de Apple en Ajustes.',
    noSleepData:
      'Necesita datos de sueño. Salud de Apple no tiene noches recientes o el acceso al sueño está desactivado.',
    healthUnavailable: 'Necesita datos de sueño, que la app no puede leer en este dispositivo.',
    needsHabit: 'Añade un hábito para que cuenten los días.',
  },
};
