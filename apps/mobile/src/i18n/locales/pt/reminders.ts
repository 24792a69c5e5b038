import type { Translation } from '../../translation';

export const reminders: Translation['reminders'] = {
  title: 'Lembretes',
  add: 'Adicionar lembrete diário',
  edit: 'Lembrete: {{time}}',
  remove: 'Remover lembrete: {{time}}',
  time: 'Horário do lembrete',
  footnote: 'Você não recebe lembretes depois de registrar o humor e os hábitos do dia.',
  permissionMissing:
    'As notificações deste app estão desativadas, então os lembretes não vão chegar.',
  allow: 'Ativar notificações',
  permissionFailed: 'Ative as notificações deste app nos ajustes do celular.',
  scheduleFailed: 'Não foi possível atualizar seus lembretes. O app tentará de novo mais tarde.',
  notificationTitle: 'Como você está hoje?',
  notificationBody: 'Reserve um momento para o seu dia.',
};
