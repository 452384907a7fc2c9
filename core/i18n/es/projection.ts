import type { projection as english } from '../en/projection';
import type { Translation } from '../translation';

export const projection: Translation<typeof english> = {
  project: 'Proyectar',
  status: { live: 'Proyectando', frozen: 'Congelado', blank: 'Oscurecido' },
  stop: 'Dejar de proyectar',
  blank: 'Oscurecer el proyector',
  freeze: 'Congelar el proyector',
  followZoom: 'Seguir mi zoom',
  showControls: 'Mostrar controles',
  noDisplay: {
    title: 'No hay ningún proyector conectado',
    message:
      'Conecta uno por cable, AirPlay o envío de pantalla y la clase solo verá el material. Si ya estás duplicando esta pantalla, Pauta puede ocultar sus controles y tapar las notas.',
    confirm: 'Estoy duplicando',
  },
  mirroring: {
    title: 'Estoy duplicando mi pantalla',
    description:
      'Tapa las notas y los nombres del alumnado. Úsalo si Pauta no detecta el proyector.',
  },
};
