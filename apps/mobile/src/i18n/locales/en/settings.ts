export const settings = {
  appearance: 'Appearance',
  language: 'Language',
  deviceLanguage: 'Same as phone',
  themeLabel: 'Theme',
  theme: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
};
