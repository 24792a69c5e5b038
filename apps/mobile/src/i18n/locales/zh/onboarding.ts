import type { TranslationWithoutSingular } from '../../translation';

export const onboarding: TranslationWithoutSingular['onboarding'] = {
  title: '看看心情好的日子有什么共同点',
  subtitle: '每天点两下，一周后获得第一条洞察。无需账号，记录保存在你的手机里。',
  start: '开始使用',
};
