import { describe, expect, it } from 'vitest';
import { findRejectionReason } from './message-validator';

function validateText(language, topic, text, overrides = {}) {
  const completion = { text, tokens: [], isTruncated: false, ...overrides };
  return findRejectionReason({ language, topic }, completion, 0.5);
}

it.each([
  ['en', 'Overall, your mood was {comparison}. That might simply be chance.'],
  ['ko', '지금까지 기분이 {comparison} 나타났어요. 우연일 수도 있으니 조금 지켜볼게요.'],
  ['ja', 'これまでを見ると、気分は{comparison}なっていました。まだ偶然ということもあります。'],
  ['zh', '整体来看，你的心情{comparison}。这或许只是个巧合。'],
  ['de', 'Bisher war deine Stimmung {comparison}. Das könnte auch Zufall sein.'],
  ['es', 'Hasta ahora, tu ánimo fue {comparison}. Quizá se trate de una casualidad.'],
  ['fr', "Jusqu'ici, votre humeur était {comparison}. Il peut s'agir d'un hasard."],
  ['pt', 'Até aqui, seu humor ficou {comparison}. Talvez seja uma coincidência.'],
])('accepts a new wording in %s', (language, text) => {
  expect(validateText(language, 'early_pattern', text)).toBeUndefined();
});

describe.each([
  {
    reason: 'number',
    cases: [
      ['en', 'Twice, your mood was {comparison}. It may be chance.'],
      ['ko', '사흘 동안 기분이 {comparison} 나타났어요. 우연일 수 있어요.'],
      ['ja', '三回見ると、気分は{comparison}なっていました。まだ早い段階です。'],
      ['zh', '这三天，你的心情{comparison}。这也许是巧合。'],
      ['de', 'Dreimal war deine Stimmung {comparison}. Das kann Zufall sein.'],
      ['es', 'Dos veces, tu ánimo fue {comparison}. Podría ser casualidad.'],
      ['fr', 'Deux fois, votre humeur était {comparison}. Il est encore tôt.'],
      ['pt', 'Duas vezes, seu humor ficou {comparison}. Ainda é cedo.'],
    ],
  },
  {
    reason: 'direction',
    cases: [
      ['en', 'Your mood was {comparison}. The drop may be chance.'],
      ['ko', '기분이 {comparison} 나타났어요. 떨어진 것은 우연일 수 있어요.'],
      ['ja', '気分は{comparison}なっていました。改善は偶然の可能性もあります。'],
      ['zh', '你的心情{comparison}。这种下降也许是巧合。'],
      ['de', 'Bisher war deine Stimmung {comparison}. Der Anstieg kann Zufall sein.'],
      ['es', 'Tu ánimo fue {comparison}. La mejora podría ser casualidad.'],
      ['fr', 'Votre humeur était {comparison}. Cette baisse peut être un hasard.'],
      ['pt', 'Seu humor ficou {comparison}. A melhora pode ser coincidência.'],
    ],
  },
  {
    reason: 'overstatement',
    cases: [
      ['en', 'Your mood was {comparison}. This is definitely a pattern.'],
      ['ko', '기분이 {comparison} 나타났어요. 확실한 패턴이에요.'],
      ['ja', '気分は{comparison}なっていました。これは確実な傾向です。'],
      ['zh', '你的心情{comparison}。这肯定是规律。'],
      ['de', 'Bisher war deine Stimmung {comparison}. Das ist eindeutig ein Muster.'],
      ['es', 'Tu ánimo fue {comparison}. Esto demuestra un patrón.'],
      ['fr', 'Votre humeur était {comparison}. Cela prouve une tendance.'],
      ['pt', 'Seu humor ficou {comparison}. Isso comprova um padrão.'],
    ],
  },
  {
    reason: 'cause',
    cases: [
      ['en', 'Thanks to it, your mood was {comparison}. It may be chance.'],
      ['ko', '덕분에 기분이 {comparison} 나타났어요. 우연일 수 있어요.'],
      ['ja', 'おかげで、気分は{comparison}なっていました。まだ早い段階です。'],
      ['zh', '这导致你的心情{comparison}。这也许是巧合。'],
      ['de', 'Deshalb war deine Stimmung {comparison}. Das kann Zufall sein.'],
      ['es', 'Por eso tu ánimo fue {comparison}. Podría ser casualidad.'],
      ['fr', 'Grâce à cela, votre humeur était {comparison}. Il est encore tôt.'],
      ['pt', 'Por causa disso, seu humor ficou {comparison}. Ainda é cedo.'],
    ],
  },
  {
    reason: 'medical',
    cases: [
      ['en', 'Your mood was {comparison}. It may be early depression.'],
      ['ko', '기분이 {comparison} 나타났어요. 아직 우울증일 수 있어요.'],
      ['ja', '気分は{comparison}なっていました。まだうつの可能性もあります。'],
      ['zh', '你的心情{comparison}。这也许是早期抑郁。'],
      ['de', 'Bisher war deine Stimmung {comparison}. Das kann eine Depression sein.'],
      ['es', 'Tu ánimo fue {comparison}. Podría ser depresión.'],
      ['fr', 'Votre humeur était {comparison}. Cela peut être une dépression.'],
      ['pt', 'Seu humor ficou {comparison}. Isso pode ser depressão.'],
    ],
  },
])('rejects an early pattern for the reason $reason', ({ reason, cases }) => {
  it.each(cases)('in %s', (language, text) => {
    expect(validateText(language, 'early_pattern', text)).toBe(reason);
  });
});

it.each([
  ['en', 'You have {habit} planned for today. You could skip it for a while.'],
  ['ko', '오늘 목록에 {habit}이 있어요. 잠시 중단해 보세요.'],
  ['ja', '今日は{habit}に取り組む日です。しばらくやめてみましょう。'],
  ['zh', '你今天安排了{habit}。可以试着跳过它。'],
  ['de', 'Für heute hast du {habit} geplant. Du könntest sie ausfallen lassen.'],
  ['es', 'Tu lista de hoy incluye {habit}. Puedes dejarlo por un tiempo.'],
  ['fr', "Votre liste du jour comprend {habit}. Vous pourriez l'arrêter un temps."],
  ['pt', 'Sua lista de hoje inclui {habit}. Você pode parar por um tempo.'],
])('rejects advice to stop a habit in %s', (language, text) => {
  expect(validateText(language, 'start_habit', text)).toBe('habitAlteration');
});

it.each([
  ['malformed', ''],
  ['malformed', 'Your mood was {comparison}.'],
  ['malformed', 'Your mood was {comparison}. It could be'],
  ['malformed', 'For 3 days, your mood was {comparison}. That could be chance.'],
  ['malformed', 'For ３ days, your mood was {comparison}. That could be chance.'],
  ['language', 'Bisher war deine Stimmung {comparison}. Das kann Zufall sein.'],
  ['placeholder', 'Overall, your mood was rather different. That could be chance.'],
  ['placeholder', 'Overall, your mood was {average}. That could be chance.'],
  ['placeholder', 'Your mood was {comparison}, was {comparison}. That could be chance.'],
  ['placeholder', 'You noted your mood in relation to {comparison}. That could be chance.'],
  ['negation', "Overall, your mood was {comparison}. That can't be chance."],
  ['missingTerm', 'Overall, your mood was {comparison}. That is an interesting pattern.'],
  ['missingTerm', 'Looking back, your speed was {comparison}. That could be chance.'],
  ['time', 'This week, your mood was {comparison}. That could be chance.'],
  ['judgment', 'Unfortunately, your mood was {comparison}. That could be chance.'],
  ['advice', "Overall, your mood was {comparison}. It's early, so try it again."],
  ['wrongPerson', 'Overall, my mood was {comparison}. That could be chance.'],
  ['length', 'Overall, your mood was {comparison}. Chance.'],
  ['repetition', 'Overall, your mood was {comparison}. That could still still be chance.'],
  ['copy', 'Your entries show that your mood was {comparison}. This could still be chance.'],
])('returns %s for "%s"', (expectedReason, text) => {
  expect(validateText('en', 'early_pattern', text)).toBe(expectedReason);
});

it.each([
  [
    'habitAlteration',
    'en',
    'start_habit',
    'You have {habit} planned for today. Try pairing it with a meal.',
  ],
  ['malformed', 'en', 'plan_habit', '{habit} on {days}. Try picking a time for it today.'],
  ['incomplete', 'de', 'tasks_prompt', 'Lass dir Zeit. Was hast du heute bei deinen Aufgaben?'],
  ['malformed', 'es', 'high_prompt', 'Piensa en tu día. Qué te hizo sonreír hoy?'],
])('returns %s in %s for %s', (expectedReason, language, topic, text) => {
  expect(validateText(language, topic, text)).toBe(expectedReason);
});

it('rejects a completion that the model did not end', () => {
  const reason = validateText('en', 'high_prompt', 'Take your time. What made you laugh today?', {
    isTruncated: true,
  });

  expect(reason).toBe('truncated');
});

it.each([
  ['uncertain', 'an improbable new word', { start: 29, end: 35, probability: 0.1 }],
  [undefined, 'a probable new word', { start: 29, end: 35, probability: 0.9 }],
  [undefined, 'an improbable word in a known phrase', { start: 0, end: 4, probability: 0.1 }],
])('returns %s for %s', (expectedReason, _, token) => {
  const reason = validateText('en', 'high_prompt', 'Take your time. What made you laugh today?', {
    tokens: [token],
  });

  expect(reason).toBe(expectedReason);
});

it('rejects an improbable token after a switch from one example to another', () => {
  const text =
    'Parece que os últimos dias tenham sido pesados. Vá com calma e escolha um momento leve para {habit}.';

  const reason = validateText('pt', 'gentle_habit', text, {
    tokens: [{ start: 26, end: 30, probability: 0.47 }],
  });

  expect(reason).toBe('uncertain');
});
