import * as fc from 'fast-check';

import { toHexColor, toHslColor } from './color';

it('converts a hue of 120 degrees to green', () => {
  expect(toHexColor({ hue: 120, saturation: 100, lightness: 50 })).toBe('#00FF00');
});

it('round-trips every color through hue, saturation and lightness', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const hexColor = `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
      expect(toHexColor(toHslColor(hexColor))).toBe(hexColor);
    }),
    { seed: 1 },
  );
});
