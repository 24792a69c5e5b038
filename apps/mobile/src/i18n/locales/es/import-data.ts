import type { Translation } from '../../translation';

export const importData: Translation['importData'] = {
  title: 'Importar',
  continue: 'Continuar',
  reading: 'Leyendo tu archivo…',
  rejectedTitle: 'No se puede importar este archivo',
  restoreInstead: 'Restaurar esta copia',
  instructions: {
    title: 'Trae tu historial',
    description:
      'Exporta un archivo desde tu app anterior y elígelo aquí. Verás una vista previa antes de añadir nada.',
    daylio: 'Lo ideal es una copia de seguridad (.daylio). También sirve un CSV.',
    loop: 'Exporta a CSV desde sus ajustes y no descomprimas el zip.',
    pixy: 'Exporta tus datos a JSON o CSV desde sus ajustes.',
    privacy: 'El archivo se lee en tu teléfono y no se sube a ningún sitio.',
    chooseFile: 'Elegir un archivo',
  },
  moods: {
    title: 'Tus estados de ánimo',
    description:
      'El archivo solo incluye el nombre de estos estados de ánimo. Elige la cara que mejor encaje con cada uno.',
    progress: 'Asignados: {{scoredCount}} de {{totalCount}}',
    edit: 'Revisar estados de ánimo',
  },
  preview: {
    title: 'Datos de {{appName}}',
    description: 'Todo lo que ya hay en tu diario se queda como está.',
    additions: 'Se añadirá',
    habitLimit:
      'Se importan todos los hábitos. Con el plan gratuito puedes marcar los {{limit}} primeros.',
    nothingNew: 'Este archivo no tiene nada nuevo para tu diario.',
    action: 'Añadir a mi diario',
    progress: 'Importando…',
  },
  omissions: {
    title: 'Se omitirá',
    existingMoodDays: 'Ánimo de los días que ya tienen un registro',
    existingJournalDays: 'Notas de días que ya tienen una entrada',
    futureDays: 'Días futuros',
    unreadableEntries: 'Entradas ilegibles',
    photos: 'Fotos y otros adjuntos',
    goals: 'Objetivos (abajo puedes convertir sus actividades en hábitos)',
    extraFields: 'Detalles extra, como escalas, sueño o lugares',
    amounts: 'Cantidades de hábitos medibles (se conservan los días cumplidos)',
  },
  activities: {
    title_one: '{{count}} actividad',
    title_other: '{{count}} actividades',
    description:
      'Serán etiquetas, para que veas qué se relaciona con tu ánimo. Toca una para convertirla en emoción o en hábito.',
    habitHint: 'Lo marcas cada día. Los días pasados con esta actividad cuentan como cumplidos.',
    habit: 'Hábito',
    dayCount_one: '{{formattedCount}} día',
    dayCount_other: '{{formattedCount}} días',
  },
  weekdays: {
    title: '¿Qué días de la semana?',
    description:
      'Aquí los hábitos tienen días fijos y ya están marcados los más frecuentes. Los días que omitiste o que no tocaban no cuentan como incumplidos.',
    frequency_one: 'Hasta ahora: una vez cada {{dayCount}} días',
    frequency_other: 'Hasta ahora: {{count}} veces cada {{dayCount}} días',
  },
  result: {
    title: 'Tu historial ya está aquí',
    additions: 'Añadido a tu diario',
    openInsights: 'Ver mis patrones',
    openHabits: 'Ver mis hábitos',
  },
  error: {
    unknownFormat:
      'No es un archivo de Daylio (copia o CSV), Loop Habit Tracker (zip) ni Pixy (JSON o CSV). Si lo editaste en una hoja de cálculo, guárdalo como CSV con su encabezado.',
    ownBackup: 'Es una copia de seguridad de esta app. Puedes restaurarla.',
    databaseFile: 'Es una copia de una base de datos. En Loop Habit Tracker, exporta a CSV.',
    notUtf8:
      'El texto no está guardado como UTF-8. Usa el archivo original o guárdalo como «CSV UTF-8».',
    tooLarge:
      'Contiene demasiados datos. Si es una copia de Daylio con fotos, exporta un CSV desde Daylio.',
    damagedFile: 'Está incompleto o dañado. Vuelve a exportarlo desde la otra app.',
    missingColumn: 'Falta la columna «{{value}}». Vuelve a exportar el archivo desde la otra app.',
    ambiguousDateOrder:
      'En fechas como «{{value}}» no se sabe cuál es el día y cuál el mes. Usa el archivo original o escribe las fechas como 2025-12-31.',
    unreadableDates:
      'No se pueden leer fechas como «{{value}}». Vuelve a exportar el archivo o escribe las fechas como 2025-12-31.',
    noEntries: 'No tiene entradas legibles. Revisa la exportación en la otra app.',
  },
};
