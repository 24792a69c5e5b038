import type { TranslationWithoutSingular } from '../../translation';

export const ads: TranslationWithoutSingular['ads'] = {
  label: '广告',
  sectionTitle: '广告',
  footnote: '广告不做个性化推荐，广告主看不到你记录的任何内容。',
  remove: '移除广告',
  privacyOptions: '广告隐私选项',
  privacyOptionsFailed: '无法打开表单。请检查网络后重试。',
};
