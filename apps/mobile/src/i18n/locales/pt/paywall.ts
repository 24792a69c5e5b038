import type { Translation } from '../../translation';

export const paywall: Translation['paywall'] = {
  title: 'Descubra mais com o Pro',
  benefits: {
    weekly: {
      title: 'Descobertas semanais',
      description: 'O que teve a ver com seu humor na semana passada',
    },
    coaching: {
      title: 'Dicas diárias',
      description: 'Uma pequena sugestão com base nos seus últimos 7 dias',
    },
    habits: {
      title: 'Hábitos ilimitados',
      description: 'O plano gratuito inclui {{habitLimit}}',
    },
    report: {
      title: 'Relatório mensal em PDF',
      description: 'Para guardar, imprimir ou compartilhar',
    },
    ads: {
      title: 'Sem anúncios',
      description: 'Só você e o seu dia',
    },
  },
  planLabel: 'Plano',
  plans: {
    yearly: {
      name: 'Anual',
      price: '{{price}} por ano',
    },
    monthly: {
      name: 'Mensal',
      price: '{{price}} por mês',
    },
  },
  saving: 'Economize {{percent}}',
  priceAfterTrial: '{{dayCount}} dias grátis, depois {{price}}.',
  priceWithoutTrial: '{{price}}, a partir de hoje.',
  startTrial: 'Começar teste grátis',
  subscribe: 'Assinar',
  renewalTerms:
    'A cobrança é feita na sua conta da loja ao assinar ou ao fim do teste grátis. A assinatura é renovada automaticamente, a menos que você cancele pelo menos 24 horas antes do fim do teste ou do período atual. Você pode cancelar quando quiser na sua conta da loja.',
  terms: 'Termos de uso',
  privacy: 'Política de privacidade',
  linkFailed: 'Não foi possível abrir a página.',
  unreachableTitle: 'Não foi possível acessar a loja',
  unreachableMessage: 'Confira se você tem conexão e se fez login na loja.',
  purchase: {
    unlocked: 'Agora você tem o Pro. Tudo está liberado.',
    pending:
      'Sua compra aguarda pagamento ou aprovação. O Pro será liberado assim que ela for concluída.',
    cancelled: 'Compra cancelada. Nada foi cobrado.',
    refused:
      'A compra não foi concluída. Confira sua conexão e a forma de pagamento e tente de novo.',
    unconfirmed:
      'A compra foi concluída, mas ainda não foi possível ativar o Pro. Toque em “Restaurar compras” daqui a pouco.',
  },
  restore: {
    label: 'Restaurar compras',
    restored: 'Sua assinatura foi restaurada.',
    notFound: 'Esta conta da loja não tem uma assinatura ativa.',
    failed: 'Não foi possível restaurar as compras. Confira sua conexão e tente de novo.',
  },
  sectionTitle: 'Assinatura',
  status: {
    free: {
      title: 'Plano gratuito',
      description: 'Humor, diário e até {{habitLimit}} hábitos',
    },
    trial: {
      title: 'Teste do Pro',
      description: 'Grátis até {{date}}',
    },
    pro: {
      title: 'O Pro está ativo',
      description: 'Agradecemos seu apoio',
    },
    unconfirmed: {
      title: 'O Pro está pausado',
      description: 'Conecte-se para que a loja confirme sua renovação',
    },
  },
  upgrade: 'Assinar o Pro',
  manage: 'Gerenciar assinatura',
};
