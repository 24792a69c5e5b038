export const ads = {
  label: 'Advertisement',
  sectionTitle: 'Ads',
  footnote: 'Ads aren’t personalized. Advertisers never see anything you record.',
  remove: 'Remove ads',
  privacyOptions: 'Ad privacy choices',
  privacyOptionsFailed: 'The form couldn’t be opened. Check your connection and try again.',
};
