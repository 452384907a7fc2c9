export const settings = {
  title: 'Settings',
  display: {
    title: 'Display',
    language: 'Language',
    appearance: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
};
