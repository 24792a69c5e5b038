import type { TranslationWithoutSingular } from '../../translation';

export const onboarding: TranslationWithoutSingular['onboarding'] = {
  title: '気分のいい日の共通点を見つけましょう',
  subtitle:
    '1日2タップ。1週間で最初の気づきが届きます。アカウントは不要で、記録は端末に保存されます。',
  start: '始める',
};
