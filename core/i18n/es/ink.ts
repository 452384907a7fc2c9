import type { ink as english } from '../en/ink';
import type { Translation } from '../translation';

export const ink: Translation<typeof english> = {
  canvas: 'Página {{page}} de {{pageCount}}',
  toolbar: 'Herramientas de escritura',
  history: 'Deshacer y rehacer',
  redo: 'Rehacer',
  options: 'Opciones de la herramienta',
  variant: 'Tipo',
  color: 'Color',
  width: 'Grosor',
  resetZoom: 'Zoom al {{percent}} %. Ajustar la página',
  tool: {
    fountainPen: 'Pluma',
    ballpoint: 'Bolígrafo',
    highlighter: 'Subrayador',
    fineHighlighter: 'Subrayador fino',
    eraser: 'Goma',
    lasso: 'Lazo',
    laser: 'Puntero láser',
  },
  hint: {
    lasso:
      'Rodea lo escrito o una imagen, o tócalos. Arrastra la selección para moverla, o una esquina para cambiar su tamaño.',
    laser: 'Señala en la página. El rastro se ve en el proyector, se desvanece y no se guarda.',
  },
  size: { thin: 'Fino', medium: 'Medio', thick: 'Grueso' },
  colorName: {
    black: 'Negro',
    blue: 'Azul',
    red: 'Rojo',
    green: 'Verde',
    orange: 'Naranja',
    violet: 'Violeta',
    pink: 'Rosa',
    turquoise: 'Turquesa',
    brown: 'Marrón',
    yellow: 'Amarillo',
    grey: 'Gris',
    white: 'Blanco',
    custom: 'Color personalizado',
  },
  channel: { hue: 'Tono', saturation: 'Intensidad', lightness: 'Luminosidad' },
  eraser: {
    mode: { stroke: 'Trazo entero', partial: 'Parcial', highlighter: 'Solo subrayado' },
    shortMode: { stroke: 'Trazo', partial: 'Parcial', highlighter: 'Subrayado' },
    hint: {
      stroke: 'Borra entero cada trazo que toca.',
      partial: 'Borra solo la tinta que queda bajo la goma.',
      highlighter: 'Borra el subrayado y respeta lo escrito.',
    },
    returnToTool: 'Volver a la herramienta anterior',
  },
  selection: {
    title: 'Selección',
    cut: 'Cortar',
    copy: 'Copiar',
    paste: 'Pegar',
    recolor: 'Cambiar el color',
    crop: 'Recortar',
  },
  image: {
    insert: 'Insertar imagen',
    library: 'Elegir una foto',
    camera: 'Hacer una foto',
    unreadable: 'No se puede leer esta imagen. Elige otra.',
    deniedTitle: 'Se necesita acceso a la cámara',
    deniedMessage:
      'Para hacer una foto para esta página, permite que Pauta use la cámara en Ajustes.',
  },
  pull: { continue: 'Tira para añadir una página', release: 'Suelta para añadir una página' },
  unsaved: {
    title: 'El último trazo no se ha guardado',
    storageFull:
      'No puedes seguir escribiendo porque no queda espacio. Libera un poco sin cerrar Pauta.',
    unexpected: 'Para seguir escribiendo, vuelve a intentarlo o deshaz ese trazo.',
  },
  lowStorage: {
    title: 'Queda muy poco espacio',
    message: 'Todo lo escrito está guardado. Libera espacio para poder seguir escribiendo.',
    dismiss: 'Entendido',
  },
  settings: {
    title: 'Escritura a mano',
    fingerDrawing: 'Dibujar con el dedo',
    fingerDrawingHint:
      'Si lo desactivas, los dedos solo desplazan y amplían. Se desactiva la primera vez que usas un lápiz.',
    shapes: 'Mantener para crear formas',
    shapesHint:
      'Dibuja una línea, un rectángulo, un triángulo o una elipse y deja el lápiz quieto.',
  },
};
