import type { Translation } from '../../translation';

export const importData: Translation['importData'] = {
  title: 'Importar',
  continue: 'Continuar',
  reading: 'Lendo seu arquivo…',
  rejectedTitle: 'Não é possível importar este arquivo',
  restoreInstead: 'Restaurar este backup',
  instructions: {
    title: 'Traga seu histórico',
    description:
      'Exporte um arquivo do seu app anterior e escolha-o aqui. Você verá uma prévia antes de adicionar qualquer coisa.',
    daylio: 'O ideal é um backup (.daylio). Um CSV também serve.',
    loop: 'Exporte como CSV nas configurações e não descompacte o zip.',
    pixy: 'Exporte seus dados como JSON ou CSV nas configurações.',
    privacy: 'O arquivo é lido no seu celular e não é enviado a lugar nenhum.',
    chooseFile: 'Escolher um arquivo',
  },
  moods: {
    title: 'Associe seus humores',
    description:
      'O arquivo só traz o nome destes humores. Escolha a carinha que mais combina com cada um.',
    progress: 'Associados: {{scoredCount}} de {{totalCount}}',
    edit: 'Revisar meus humores',
  },
  preview: {
    title: 'Dados do {{appName}}',
    description: 'Tudo o que já está no seu diário continua como está.',
    additions: 'Será adicionado',
    habitLimit:
      'Todos os hábitos são importados. No plano gratuito, você pode marcar os {{limit}} primeiros.',
    nothingNew: 'Este arquivo não tem nada de novo para o seu diário.',
    action: 'Adicionar ao meu diário',
    progress: 'Importando…',
  },
  omissions: {
    title: 'Fica de fora',
    existingMoodDays: 'Humores de dias que já têm um registro',
    existingJournalDays: 'Notas de dias que já têm anotação no diário',
    futureDays: 'Datas futuras',
    unreadableEntries: 'Registros ilegíveis',
    photos: 'Fotos e outros anexos',
    goals: 'Metas (as atividades delas podem virar hábitos abaixo)',
    extraFields: 'Detalhes extras, como escalas, sono ou locais',
    amounts: 'Quantidades de hábitos mensuráveis (os dias concluídos são mantidos)',
  },
  activities: {
    title_one: '{{count}} atividade',
    title_other: '{{count}} atividades',
    description:
      'Elas viram etiquetas, para você ver o que tem a ver com seu humor. Toque em uma para transformá-la em sentimento ou hábito.',
    habitHint: 'Você marca todo dia. Os dias passados com esta atividade contam como concluídos.',
    habit: 'Hábito',
    dayCount_one: '{{formattedCount}} dia',
    dayCount_other: '{{formattedCount}} dias',
  },
  weekdays: {
    title: 'Em quais dias da semana?',
    description:
      'Aqui os hábitos têm dias fixos, e os seus mais frequentes já estão marcados. Dias pulados ou não planejados não contam como perdidos.',
    frequency_one: 'Até agora: uma vez a cada {{dayCount}} dias',
    frequency_other: 'Até agora: {{count}} vezes a cada {{dayCount}} dias',
  },
  result: {
    title: 'Seu histórico chegou',
    additions: 'Adicionado ao seu diário',
    openInsights: 'Ver meus padrões',
    openHabits: 'Ver meus hábitos',
  },
  error: {
    unknownFormat:
      'Não é um arquivo do Daylio (backup ou CSV), do Loop Habit Tracker (zip) nem do Pixy (JSON ou CSV). Se você o editou em uma planilha, salve como CSV com o cabeçalho.',
    ownBackup: 'O arquivo é um backup deste app. Você pode restaurá-lo.',
    databaseFile:
      'O arquivo é um backup de banco de dados. No Loop Habit Tracker, exporte como CSV.',
    notUtf8: 'O texto não está salvo como UTF-8. Use o arquivo original ou salve como “CSV UTF-8”.',
    tooLarge:
      'O arquivo tem dados demais. Se for um backup do Daylio com fotos, exporte um CSV no Daylio.',
    damagedFile: 'O arquivo está incompleto ou danificado. Exporte-o de novo no outro app.',
    missingColumn: 'Falta a coluna “{{value}}”. Exporte o arquivo de novo no outro app.',
    ambiguousDateOrder:
      'Em datas como “{{value}}”, não dá para saber qual é o dia e qual é o mês. Use o arquivo original ou escreva as datas como 2025-12-31.',
    unreadableDates:
      'Não é possível ler datas como “{{value}}”. Exporte de novo ou escreva as datas como 2025-12-31.',
    noEntries: 'O arquivo não tem registros legíveis. Confira a exportação no outro app.',
  },
};
