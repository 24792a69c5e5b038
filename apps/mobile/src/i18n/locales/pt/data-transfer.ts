import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Seus dados',
  footnote:
    'Backups e exportações contêm todo o seu diário e não são criptografados. Guarde-os em um lugar privado.',
  onboardingTitle: 'Já tem um diário?',
  import: 'Importar de outro app',
  importDescription: 'Daylio, Loop ou Pixy',
  exportCsv: 'Exportar como CSV',
  exportCsvDescription: 'Para planilhas',
  exportJson: 'Exportar como JSON',
  fileFailed:
    'Não foi possível criar o arquivo. Verifique o espaço livre no celular e tente de novo.',
  backup: {
    create: 'Criar backup',
    lastCreated: 'Último arquivo criado em {{date}}',
    neverCreated: 'Nenhum criado neste celular ainda',
  },
  reminder: {
    title: 'Que tal um backup?',
    message:
      'Você tem um mês ou mais de registros sem backup. Com ele, seu diário fica a salvo mesmo se você perder o celular.',
    dismiss: 'Agora não',
  },
  restore: {
    title: 'Restaurar',
    row: 'Restaurar um backup',
    replace: {
      question: 'Substituir todos os dados?',
      consequence:
        'O backup substitui seu diário neste celular. Você pode desfazer isso até a próxima edição.',
      action: 'Substituir todos os dados',
    },
    fresh: {
      question: 'Restaurar este backup?',
      consequence: 'Ainda não há registros neste celular, então nada será perdido.',
      action: 'Restaurar backup',
    },
    progress: 'Restaurando…',
    done: 'Seu backup foi restaurado',
    writeFailed:
      'Não deu certo, e nada foi alterado. Verifique o espaço livre no celular e tente de novo.',
    rejectedTitle: 'Não é possível restaurar este arquivo',
    otherAppTitle: 'Este arquivo é de outro app',
    nothingChanged: 'Nada foi alterado.',
    chooseAnother: 'Escolher outro arquivo',
    importInstead: 'Importar este arquivo',
  },
  summary: {
    inFile: 'No backup',
    toReplace: 'Neste celular, será substituído',
    onPhone: 'Agora neste celular',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Registros de humor',
    journalEntryCount: 'Entradas do diário',
    habitCount: 'Hábitos',
    doneLogCount: 'Vezes que cumpriu um hábito',
  },
  undo: {
    action: 'Desfazer a restauração',
    availability: 'Disponível até a próxima edição',
    hint: 'Até a próxima edição, você pode desfazer isso aqui ou nos ajustes.',
    question: 'Desfazer a restauração?',
    consequence: 'Seu diário volta a ficar como estava antes da restauração.',
    done: 'Seus dados anteriores estão de volta.',
  },
  failure: {
    unreadable:
      'Não foi possível ler o arquivo. Se ele estiver na nuvem, baixe-o primeiro no celular.',
    tooLarge: 'Ele tem mais de {{limit}} MB, o limite de um backup. Confira se é o arquivo certo.',
    notUtf8:
      'Ele foi salvo com outra codificação de texto. Use o backup original ou salve-o como UTF-8.',
    notJson:
      'Ele não é um arquivo JSON legível. Procure um cujo nome comece com “mood-journal-backup”.',
    truncated:
      'Falta o final dele, talvez por um download interrompido. Copie o backup de novo para o celular.',
    otherApp:
      'Ele não é um backup, mas você pode importá-lo. Os registros serão adicionados ao seu diário.',
    notBackup:
      'Ele não é um backup deste app. Procure um arquivo cujo nome comece com “mood-journal-backup”.',
    newerVersion: 'Ele foi criado por uma versão mais nova do app. Atualize o app e tente de novo.',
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
      'Todos os registros, entradas, hábitos, descobertas e ajustes serão apagados deste celular. Os backups salvos em outro lugar continuam lá.',
    subscription: 'Isso não cancela sua assinatura Pro.',
    backUpFirst: 'Criar um backup antes',
    fieldLabel: 'Digite {{word}} para confirmar',
    action: 'Excluir tudo',
    done: 'Todos os seus dados foram excluídos.',
    failed: 'Não foi possível excluir tudo. Verifique o espaço livre no celular e tente de novo.',
  },
};
