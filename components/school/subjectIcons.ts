import IconBook from '@tabler/icons-react-native/IconBook';
import IconBuildingBank from '@tabler/icons-react-native/IconBuildingBank';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconDeviceLaptop from '@tabler/icons-react-native/IconDeviceLaptop';
import IconFlask from '@tabler/icons-react-native/IconFlask';
import IconHeart from '@tabler/icons-react-native/IconHeart';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconMasksTheater from '@tabler/icons-react-native/IconMasksTheater';
import IconMathFunction from '@tabler/icons-react-native/IconMathFunction';
import IconMusic from '@tabler/icons-react-native/IconMusic';
import IconPalette from '@tabler/icons-react-native/IconPalette';
import IconRun from '@tabler/icons-react-native/IconRun';
import IconTools from '@tabler/icons-react-native/IconTools';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconWorld from '@tabler/icons-react-native/IconWorld';
import IconWriting from '@tabler/icons-react-native/IconWriting';

import type { Icon } from '@/components/ui';
import { subjectIconNames, type SubjectIconName } from '@/domains/school/subjectIconNames';

const subjectIcons: Record<SubjectIconName, Icon> = {
  book: IconBook,
  math: IconMathFunction,
  flask: IconFlask,
  leaf: IconLeaf,
  world: IconWorld,
  history: IconBuildingBank,
  language: IconLanguage,
  writing: IconWriting,
  music: IconMusic,
  art: IconPalette,
  sport: IconRun,
  computer: IconDeviceLaptop,
  tools: IconTools,
  economy: IconChartLine,
  philosophy: IconBulb,
  people: IconUsers,
  theater: IconMasksTheater,
  heart: IconHeart,
};

/** A name from a newer version of the app falls back to the book. */
export function getSubjectIcon(iconName: string): Icon {
  return subjectIcons[subjectIconNames.find((name) => name === iconName) ?? 'book'];
}
