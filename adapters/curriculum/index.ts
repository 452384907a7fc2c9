import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { CurriculumAdapters } from '@/core/ports/curriculum';

// plugins/withCriteriaAssets.js installs the `criteria` directory in both native projects.
function getAssetFile(fileName: string): File {
  // Android's `Paths.bundle` is `asset://`, which would make `criteria` the URI's authority.
  return Platform.OS === 'android'
    ? new File(`asset:///criteria/${fileName}`)
    : new File(Paths.bundle, 'criteria', fileName);
}

export function createCurriculumAdapters(): CurriculumAdapters {
  return {
    criteriaAssets: {
      async readText(fileName) {
        const file = getAssetFile(fileName);
        return file.exists ? file.text() : null;
      },
    },
  };
}
