import type { timer as english } from '../en/timer';
import type { Translation } from '../translation';

export const timer: Translation<typeof english> = {
  countdown: 'Temporizador',
  stopwatch: 'Cronómetro',
  mode: 'Temporizador o cronómetro',
  toggle: { idle: 'Iniciar', running: 'Pausar', paused: 'Reanudar', finished: 'Repetir' },
  reset: 'Reiniciar',
  addMinute: '+1 min',
  chooseDuration: 'Elegir la duración',
  duration: 'Duración',
  minutes_one: '{{count}} minuto',
  minutes_other: '{{count}} minutos',
  shortMinutes: '{{count}} min',
  paused: 'En pausa',
  finished: '¡Tiempo!',
};
