import type { Translation } from '../../translation';

export const insightFeed: Translation['insightFeed'] = {
  title: {
    first: 'Sua primeira descoberta',
    weekly: 'Descoberta semanal',
    coaching: 'Dica do dia',
  },
  period: '{{start}} – {{end}}',
  locked: {
    weekly: 'Toda segunda: o que mudou na sua semana e quais padrões se confirmam.',
    coaching: 'Uma pequena sugestão por dia, com base nos seus últimos sete dias.',
  },
  notEnoughData:
    'Não há dados suficientes da semana passada. Registre seu humor em pelo menos {{dayCount}} dias desta semana e sua descoberta chega na segunda. Os dias preenchidos depois também contam.',
  nextWeekly:
    'A descoberta da semana passada está no topo desta página. A próxima chega na segunda.',
  preparing: 'Analisando os últimos dias…',
  failed: 'O texto da IA não está disponível agora.',
  retry: 'Tentar de novo',
  offline: 'Você está sem conexão. Vamos tentar de novo quando ela voltar.',
  history: {
    title: 'Todas as descobertas',
  },
  ai: {
    title: 'Textos com IA',
    description:
      'Para redigir descobertas e perguntas, nosso servidor recebe estatísticas, pontuações de humor, etiquetas padrão e um ID aleatório, mas nunca o que você digita.',
    sectionTitle: 'Privacidade',
  },
  support: {
    title: 'Os últimos dias têm sido difíceis',
    message:
      'Você não precisa passar por isso sem apoio. Conversar pode ajudar: com alguém de confiança ou com uma linha de apoio gratuita e sigilosa.',
    open: 'Encontrar uma linha de apoio',
    dismiss: 'Fechar',
    openFailed: 'Não foi possível abrir a página. Acesse findahelpline.com.',
  },
};
