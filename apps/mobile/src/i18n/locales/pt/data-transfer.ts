import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Seus dados',
  footnote:
    'Backups e exportações contêm todos os seus registros e não são criptografados. Guarde-os onde só você tenha acesso.',
  onboardingTitle: 'Já tem um diário?',
  import: 'Importar de outro app',
  importDescription: 'Daylio, Loop ou Pixy',
  exportCsv: 'Exportar como CSV',
  exportCsvDescription: 'Para planilhas',
  exportJson: 'Exportar como JSON',
  fileFailed:
    'Não foi possível criar o arquivo. Confira o espaço livre do celular e tente de novo.',
  backup: {
    create: 'Criar backup',
    lastCreated: 'Último arquivo criado em {{date}}',
    neverCreated: 'Nenhum backup criado neste celular',
  },
  reminder: {
    title: 'Que tal um backup?',
    message:
      'Você tem um mês ou mais de registros sem backup. Com um backup, eles ficam a salvo mesmo se você perder o celular.',
    dismiss: 'Agora não',
  },
  restore: {
    title: 'Restaurar',
    row: 'Restaurar um backup',
    replace: {
      question: 'Substituir todos os dados?',
      consequence:
        'O backup substitui todos os seus registros neste celular. Você pode desfazer isso até a próxima edição.',
      action: 'Substituir todos os dados',
    },
    fresh: {
      question: 'Restaurar este backup?',
      consequence: 'Ainda não há registros neste celular, então nada será perdido.',
      action: 'Restaurar backup',
    },
    healthNotice:
      'O backup não inclui o acesso ao app Saúde da Apple. Para continuar recebendo passos e sono, conecte-o depois em Ajustes.',
    progress: 'Restaurando…',
    done: 'Seu backup foi restaurado',
    writeFailed:
      'Não deu certo, e nada foi alterado. Confira o espaço livre do celular e tente de novo.',
    rejectedTitle: 'Não é possível restaurar este arquivo',
    otherAppTitle: 'Este arquivo é de outro app',
    nothingChanged: 'Nada foi alterado.',
    chooseAnother: 'Escolher outro arquivo',
    importInstead: 'Importar este arquivo',
  },
  summary: {
    inFile: 'No backup',
    toReplace: 'Será substituído neste celular',
    onPhone: 'Agora neste celular',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Registros de humor',
    journalEntryCount: 'Anotações do diário',
    habitCount: 'Hábitos',
    doneLogCount: 'Vezes em que você cumpriu um hábito',
  },
  undo: {
    action: 'Desfazer a restauração',
    availability: 'Disponível até a próxima edição',
    hint: 'Até a próxima edição, você pode desfazer isso aqui ou em Ajustes.',
    question: 'Desfazer a restauração?',
    consequence: 'Seus dados voltam a ficar como estavam antes da restauração.',
    done: 'Seus dados anteriores estão de volta.',
  },
  failure: {
    unreadable:
      'Não foi possível ler o arquivo. Se ele estiver na nuvem, baixe-o primeiro no celular.',
    tooLarge: 'Um backup pode ter no máximo {{limit}} MB. Confira se é o arquivo certo.',
    notUtf8:
      'O arquivo foi salvo com outra codificação de texto. Use o backup original ou salve-o como UTF-8.',
    notJson:
      'Não é um arquivo JSON legível. Procure um cujo nome comece com “mood-journal-backup”.',
    truncated:
      'O arquivo está incompleto, talvez por um download interrompido. Copie o backup de novo para o celular.',
    otherApp:
      'O arquivo não é um backup, mas você pode importá-lo. Os registros dele serão adicionados aos seus.',
    notBackup:
      'Não é um backup deste app. Procure um arquivo cujo nome comece com “mood-journal-backup”.',
    newerVersion:
      'O arquivo foi criado por uma versão mais nova do app. Atualize o app e tente de novo.',
    invalidTable: 'A tabela “{{table}}” está ausente ou danificada.',
    invalidRecord: 'A linha {{row}} da tabela “{{table}}” tem um valor ausente ou inválido.',
    duplicateId: 'A linha {{row}} da tabela “{{table}}” repete o ID de uma linha anterior.',
    duplicateDate: 'A linha {{row}} da tabela “{{table}}” é um segundo registro de {{date}}.',
    orphanLog:
      'A linha {{row}} da tabela “{{table}}” pertence a um hábito que não está no arquivo.',
  },
  deleteAll: {
    title: 'Excluir todos os dados',
    warning: 'Não é possível desfazer',
    consequence:
      'Todos os registros de humor, anotações, hábitos, descobertas e ajustes serão excluídos deste celular. Os backups salvos em outro lugar continuam lá.',
    subscription: 'Isso não cancela sua assinatura Pro.',
    backUpFirst: 'Criar um backup antes',
    fieldLabel: 'Digite {{word}} para confirmar',
    action: 'Excluir tudo',
    done: 'Todos os seus dados foram excluídos.',
    failed: 'Não foi possível excluir tudo. Confira o espaço livre do celular e tente de novo.',
  },
};
