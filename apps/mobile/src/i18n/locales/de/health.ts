import type { Translation } from '../../translation';

export const health: Translation['health'] = {
  title: 'Gesundheit',
  switchLabel: 'Apple Health',
  footnote:
    'Sieh, wie Schritte und Schlaf mit deiner Stimmung zusammenhängen. Die App liest die Daten nur.',
  problem: {
    noData:
      'Für die letzten 30 Tage wurden keine Schritt- oder Schlafdaten gefunden. Entweder ist der Zugriff aus oder es wurde nichts aufgezeichnet. Prüfe den Zugriff in der Health-App: Tippe auf dein Bild, dann auf „Apps“.',
    notRequested:
      'Apple Health ist auf diesem Handy noch nicht verbunden. Schalte es ein, um den Zugriff zu erlauben.',
  },
  readFailed:
    'Die Daten aus Apple Health konnten nicht gelesen werden. Versuche es gleich noch einmal.',
  syncFailed:
    'Schritte und Schlaf konnten nicht aktualisiert werden. Die App versucht es später erneut.',
  removeData: 'Gespeicherte Schritt- und Schlafdaten entfernen',
  removeTitle: 'Gespeicherte Schritt- und Schlafdaten entfernen?',
  removeMessage:
    'Sie erscheinen dann nicht mehr in deinen Erkenntnissen. In Apple Health ändert sich nichts.',
  remove: 'Entfernen',
  keep: 'Behalten',
};
