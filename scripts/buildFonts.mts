// Copies Plus Jakarta Sans to assets/generated/ with its contextual alternates switched off. They
// draw "3x" as "3×", which changes a teacher's algebra, and React Native ignores
// `fontVariant: ['no-contextual']` on devices.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/generated';
const WEIGHT_NAMES = ['500Medium', '600SemiBold', '700Bold', '800ExtraBold'];

/** No text engine knows this tag, and it keeps the feature list in alphabetical order. */
const DISABLED_FEATURE_TAG = 'calx';

// Layout of the OpenType table directory and of the GSUB feature list, in bytes.
const TABLE_RECORD_TO_OFFSET = 8;
const GSUB_TO_FEATURE_LIST_OFFSET = 6;
const FEATURE_COUNT_SIZE = 2;
const FEATURE_RECORD_SIZE = 6;

function disableContextualAlternates(font: Buffer): void {
  const gsubOffset = font.readUInt32BE(font.indexOf('GSUB') + TABLE_RECORD_TO_OFFSET);
  const listOffset = gsubOffset + font.readUInt16BE(gsubOffset + GSUB_TO_FEATURE_LIST_OFFSET);
  for (let index = 0; index < font.readUInt16BE(listOffset); index++) {
    const tagOffset = listOffset + FEATURE_COUNT_SIZE + index * FEATURE_RECORD_SIZE;
    if (font.toString('ascii', tagOffset, tagOffset + 4) === 'calt')
      font.write(DISABLED_FEATURE_TAG, tagOffset);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const weightName of WEIGHT_NAMES) {
  const fileName = `PlusJakartaSans_${weightName}.ttf`;
  const font = readFileSync(
    new URL(import.meta.resolve(`@expo-google-fonts/plus-jakarta-sans/${weightName}/${fileName}`)),
  );
  disableContextualAlternates(font);
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, font);
}
