interface PermissionTexts {
  NSFaceIDUsageDescription: string;
  NSHealthShareUsageDescription: string;
  /** Never shown. App Store Connect rejects a build that links HealthKit without it. */
  NSHealthUpdateUsageDescription: string;
}

/** Keyed by iOS locale. Expo does not escape ASCII double quotes, so none may occur. */
export const PERMISSION_TEXTS = {
  en: {
    NSFaceIDUsageDescription: 'Face ID unlocks your diary when app lock is on.',
    NSHealthShareUsageDescription:
      'Your steps and sleep are read to show how they go with your mood, and to count nights for the sleep challenge.',
    NSHealthUpdateUsageDescription:
      'This app only reads steps and sleep. It never writes to Health.',
  },
  ko: {
    NSFaceIDUsageDescription: '앱 잠금이 켜져 있을 때 Face ID로 일기의 잠금을 해제해요.',
    NSHealthShareUsageDescription:
      '걸음 수와 수면이 기분과 어떤 관련이 있는지 보여 주고 수면 챌린지의 진행 상황을 계산하기 위해 데이터를 읽어요.',
    NSHealthUpdateUsageDescription:
      '이 앱은 걸음 수와 수면을 읽기만 하고, 건강 앱에는 아무것도 기록하지 않아요.',
  },
  ja: {
    NSFaceIDUsageDescription: 'アプリロックがオンのとき、Face IDで日記のロックを解除します。',
    NSHealthShareUsageDescription:
      '気分との関係を表示し、睡眠チャレンジの達成日数を数えるために、歩数と睡眠のデータを読み取ります。',
    NSHealthUpdateUsageDescription:
      'このアプリは歩数と睡眠を読み取るだけで、ヘルスケアには書き込みません。',
  },
  'zh-Hans': {
    NSFaceIDUsageDescription: '开启应用锁后，可用面容 ID 解锁你的日记。',
    NSHealthShareUsageDescription:
      '读取你的步数和睡眠数据，用于显示它们与心情的关联，并计算睡眠挑战的进度。',
    NSHealthUpdateUsageDescription: '本应用只读取步数和睡眠数据，不会向“健康”写入任何内容。',
  },
  de: {
    NSFaceIDUsageDescription: 'Face ID entsperrt dein Tagebuch, wenn die App-Sperre aktiviert ist.',
    NSHealthShareUsageDescription:
      'Die App liest deine Schritte und Schlafdaten, um zu zeigen, wie sie mit deiner Stimmung zusammenhängen, und um Nächte für die Schlaf-Challenge zu zählen.',
    NSHealthUpdateUsageDescription:
      'Diese App liest nur Schritte und Schlafdaten. Sie speichert nichts in Health.',
  },
  es: {
    NSFaceIDUsageDescription:
      'Face ID desbloquea tu diario cuando el bloqueo de la app está activado.',
    NSHealthShareUsageDescription:
      'La app lee tus pasos y tu sueño para mostrar cómo se relacionan con tu ánimo y contar las noches del reto de sueño.',
    NSHealthUpdateUsageDescription:
      'Esta app solo lee los pasos y el sueño. Nunca guarda datos en Salud.',
  },
  fr: {
    NSFaceIDUsageDescription:
      'Face ID déverrouille votre journal lorsque le verrouillage de l’app est activé.',
    NSHealthShareUsageDescription:
      'L’app lit vos données de pas et de sommeil pour montrer leur lien avec votre humeur et compter les nuits du défi sommeil.',
    NSHealthUpdateUsageDescription:
      'Cette app lit uniquement les données de pas et de sommeil. Elle n’enregistre rien dans Santé.',
  },
  'pt-BR': {
    NSFaceIDUsageDescription:
      'O Face ID desbloqueia seu diário quando o bloqueio do app está ativado.',
    NSHealthShareUsageDescription:
      'O app lê seus passos e seu sono para mostrar como eles se relacionam com seu humor e contar as noites do desafio de sono.',
    NSHealthUpdateUsageDescription:
      'Este app só lê passos e sono. Ele nunca grava dados no app Saúde.',
  },
} satisfies Record<string, PermissionTexts>;
