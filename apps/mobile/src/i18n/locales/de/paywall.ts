import type { Translation } from '../../translation';

export const paywall: Translation['paywall'] = {
  title: 'Entdecke Pro',
  benefits: {
    weekly: {
      title: 'Wöchentliche Erkenntnisse',
      description: 'Was letzte Woche mit deiner Stimmung einherging',
    },
    coaching: {
      title: 'Tägliches Coaching',
      description: 'Ein kleiner Tipp, passend zu deiner Woche',
    },
    habits: {
      title: 'Beliebig viele Gewohnheiten',
      description: 'In der Gratisversion sind es {{habitLimit}}',
    },
    report: {
      title: 'Monatsbericht als PDF',
      description: 'Zum Aufheben, Drucken oder Teilen',
    },
    ads: {
      title: 'Keine Werbung',
      description: 'Nur du und dein Tag',
    },
  },
  planLabel: 'Abo',
  plans: {
    yearly: {
      name: 'Jährlich',
      price: '{{price}} pro Jahr',
    },
    monthly: {
      name: 'Monatlich',
      price: '{{price}} pro Monat',
    },
  },
  saving: '{{percent}} sparen',
  priceAfterTrial: '{{dayCount}} Tage gratis, danach {{price}}.',
  priceWithoutTrial: '{{price}}, ab heute.',
  startTrial: 'Gratis testen',
  subscribe: 'Abonnieren',
  renewalTerms:
    'Dein Store-Konto wird beim Abschluss oder nach Ende einer kostenlosen Testphase belastet. Das Abo verlängert sich automatisch, wenn du nicht mindestens 24 Stunden vor Ende der Testphase oder Laufzeit kündigst. Du kannst jederzeit in deinem Store-Konto kündigen.',
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutz',
  linkFailed: 'Die Seite konnte nicht geöffnet werden.',
  unreachableTitle: 'Der Store ist nicht erreichbar',
  unreachableMessage: 'Prüfe, ob du online und im Store angemeldet bist.',
  purchase: {
    unlocked: 'Willkommen bei Pro. Alles ist freigeschaltet.',
    pending: 'Die Zahlung oder Freigabe steht noch aus. Danach wird Pro freigeschaltet.',
    cancelled: 'Kauf abgebrochen. Es wurde nichts abgebucht.',
    refused:
      'Der Kauf hat nicht geklappt. Prüfe deine Verbindung und Zahlungsmethode und versuche es noch einmal.',
    unconfirmed:
      'Der Kauf hat geklappt, aber Pro ließ sich noch nicht aktivieren. Tippe gleich auf „Käufe wiederherstellen“.',
  },
  restore: {
    label: 'Käufe wiederherstellen',
    restored: 'Dein Abo wurde wiederhergestellt.',
    notFound: 'Für dieses Store-Konto gibt es kein aktives Abo.',
    failed:
      'Die Käufe ließen sich nicht wiederherstellen. Prüfe deine Verbindung und versuche es noch einmal.',
  },
  sectionTitle: 'Abo',
  status: {
    free: {
      title: 'Gratisversion',
      description: 'Stimmung, Tagebuch und bis zu {{habitLimit}} Gewohnheiten',
    },
    trial: {
      title: 'Pro-Testphase',
      description: 'Gratis bis {{date}}',
    },
    pro: {
      title: 'Pro ist aktiv',
      description: 'Danke für deine Unterstützung',
    },
    unconfirmed: {
      title: 'Pro ist pausiert',
      description: 'Geh online, damit der Store die Verlängerung bestätigen kann',
    },
  },
  upgrade: 'Zu Pro wechseln',
  manage: 'Abo verwalten',
};
