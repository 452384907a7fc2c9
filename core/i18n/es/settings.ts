import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  display: {
    title: 'Pantalla',
    language: 'Idioma',
    appearance: 'Aspecto',
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
};
