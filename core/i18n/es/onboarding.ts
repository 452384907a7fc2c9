import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  progress: 'Paso {{number}} de {{total}}',
  welcome: {
    title: 'Te damos la bienvenida a Pauta',
    message: 'Tus cuadernos, tu horario, tus clases y tus notas, juntos y siempre a mano.',
    accountsTitle: 'Sin cuentas, sin anuncios, sin rastreo',
    accountsMessage: 'Ábrela y ponte a trabajar.',
    dataTitle: 'Los datos del alumnado son solo tuyos',
    dataMessage:
      'Pauta no tiene servidores. Todo se guarda en tus dispositivos y, si quieres, en tu propia nube.',
    offlineTitle: 'Funciona sin conexión',
    offlineMessage: 'Aunque falle el wifi del centro.',
    start: 'Empezar',
    existing: 'Ya uso Pauta',
  },
  region: {
    title: '¿Dónde das clase?',
    message: 'Podrás cambiarlo más adelante en Ajustes.',
  },
  year: {
    title: 'Tu curso',
    message: 'Estas son las fechas habituales. Ajústalas a tu centro.',
    skip: 'Ahora no',
  },
};
