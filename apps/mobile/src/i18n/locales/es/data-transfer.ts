import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Tus datos',
  footnote:
    'Las copias de seguridad y las exportaciones contienen todos tus registros y no están cifradas. Guárdalas en un lugar privado.',
  onboardingTitle: '¿Ya llevas un diario?',
  import: 'Importar desde otra app',
  importDescription: 'Daylio, Loop o Pixy',
  exportCsv: 'Exportar como CSV',
  exportCsvDescription: 'Para hojas de cálculo',
  exportJson: 'Exportar como JSON',
  fileFailed:
    'No se pudo crear el archivo. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  backup: {
    create: 'Crear copia de seguridad',
    lastCreated: 'Último archivo creado el {{date}}',
    neverCreated: 'Aún no has creado ninguna en este teléfono',
  },
  reminder: {
    title: '¿Hacemos una copia de seguridad?',
    message:
      'Tienes al menos un mes de registros sin copia de seguridad. Si creas una, estarán a salvo aunque pierdas el teléfono.',
    dismiss: 'Ahora no',
  },
  restore: {
    title: 'Restaurar',
    row: 'Restaurar una copia',
    replace: {
      question: '¿Reemplazar todos los datos?',
      consequence:
        'La copia reemplaza todos tus registros en este teléfono. Podrás deshacerlo mientras no hagas otro cambio.',
      action: 'Reemplazar todos los datos',
    },
    fresh: {
      question: '¿Restaurar esta copia?',
      consequence: 'Aún no hay registros en este teléfono, así que no se pierde nada.',
      action: 'Restaurar copia',
    },
    healthNotice:
      'La copia de seguridad no incluye el acceso a Salud de Apple. Para seguir recibiendo pasos y sueño, actívalo después en Ajustes.',
    progress: 'Restaurando…',
    done: 'Copia restaurada',
    writeFailed:
      'No se pudo completar y no se cambió nada. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
    rejectedTitle: 'No se puede restaurar este archivo',
    otherAppTitle: 'Este archivo es de otra app',
    nothingChanged: 'No se cambió nada.',
    chooseAnother: 'Elegir otro archivo',
    importInstead: 'Importar este archivo',
  },
  summary: {
    inFile: 'En la copia',
    toReplace: 'Se reemplazará en este teléfono',
    onPhone: 'Ahora en este teléfono',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Registros de ánimo',
    journalEntryCount: 'Entradas del diario',
    habitCount: 'Hábitos',
    doneLogCount: 'Veces que cumpliste un hábito',
  },
  undo: {
    action: 'Deshacer la restauración',
    availability: 'Disponible mientras no hagas otro cambio',
    hint: 'Mientras no hagas otro cambio, puedes deshacerlo aquí o en Ajustes.',
    question: '¿Deshacer la restauración?',
    consequence: 'Tus datos volverán a estar como antes de la restauración.',
    done: 'Se recuperaron tus datos anteriores.',
  },
  failure: {
    unreadable: 'No se pudo leer el archivo. Si está en la nube, descárgalo primero al teléfono.',
    tooLarge:
      'Supera los {{limit}} MB, el límite de una copia. Comprueba que sea el archivo correcto.',
    notUtf8:
      'Se guardó con otra codificación de texto. Usa la copia original o guárdalo como UTF-8.',
    notJson:
      'No es un archivo JSON legible. Busca uno cuyo nombre empiece por «mood-journal-backup».',
    truncated:
      'Le falta el final, quizá por una descarga interrumpida. Vuelve a pasar la copia al teléfono.',
    otherApp:
      'No es una copia de seguridad, pero puedes importarlo. Sus registros se añadirán a los tuyos.',
    notBackup:
      'No es una copia de esta app. Busca un archivo cuyo nombre empiece por «mood-journal-backup».',
    newerVersion:
      'Se creó con una versión más reciente de esta app. Actualízala e inténtalo de nuevo.',
    invalidTable: 'La tabla «{{table}}» falta o está dañada.',
    invalidRecord: 'En la fila {{row}} de la tabla «{{table}}» falta un valor o no es válido.',
    duplicateId: 'La fila {{row}} de la tabla «{{table}}» repite el ID de una fila anterior.',
    duplicateDate: 'La fila {{row}} de la tabla «{{table}}» es un segundo registro del {{date}}.',
    orphanLog:
      'La fila {{row}} de la tabla «{{table}}» pertenece a un hábito que no está en el archivo.',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    warning: 'Esto no se puede deshacer',
    consequence:
      'Se eliminarán de este teléfono todos los registros de ánimo, entradas del diario, hábitos, hallazgos y ajustes. Las copias que guardaste en otro lugar se conservan.',
    subscription: 'Esto no cancela tu suscripción Pro.',
    backUpFirst: 'Crear antes una copia',
    fieldLabel: 'Escribe {{word}} para confirmar',
    action: 'Eliminar todo',
    done: 'Se eliminaron todos tus datos.',
    failed: 'No se pudo eliminar todo. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  },
};
