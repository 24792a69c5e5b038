import type { TranslationWithoutSingular } from '../../translation';

export const appLock: TranslationWithoutSingular['appLock'] = {
  title: '安全',
  switchLabel: '应用锁',
  footnote: '只有通过面容、指纹或锁屏密码才能打开应用，切换应用时也会隐藏内容。',
  passcodeMissing: '应用锁需要锁屏密码才能生效。请在手机设置中添加密码。',
  lockedTitle: '你的日记已锁定',
  lockedMessage: '请使用面容、指纹或锁屏密码解锁。',
  unlock: '解锁',
  prompt: '请验证你的身份',
};
