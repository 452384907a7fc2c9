/** Hue in degrees; saturation and lightness from 0 to 100. */
export interface HslColor {
  hue: number;
  saturation: number;
  lightness: number;
}

export function toHexColor({ hue, saturation, lightness }: HslColor): string {
  const amplitude = (saturation * Math.min(lightness, 100 - lightness)) / 100;
  const channels = [0, 8, 4].map((offset) => {
    const sector = (offset + hue / 30) % 12;
    const percent = lightness - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round((percent * 255) / 100)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function toHslColor(hexColor: string): HslColor {
  const readChannel = (offset: number): number =>
    parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  const [red, green, blue] = [readChannel(1), readChannel(3), readChannel(5)];
  const highest = Math.max(red, green, blue);
  const chroma = highest - Math.min(red, green, blue);
  const lightness = highest - chroma / 2;
  if (chroma === 0) return { hue: 0, saturation: 0, lightness: lightness * 100 };
  let sector = (red - green) / chroma + 4;
  if (highest === red) sector = (green - blue) / chroma + 6;
  else if (highest === green) sector = (blue - red) / chroma + 2;
  const saturation = chroma / (1 - Math.abs(2 * lightness - 1));
  return { hue: (sector * 60) % 360, saturation: saturation * 100, lightness: lightness * 100 };
}
