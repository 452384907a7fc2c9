import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';

import type { MenuItems } from '@/components/ui';
import { i18n } from '@/core/i18n';

/** Menu items that reorder without dragging. */
export function createMoveItems(
  index: number,
  itemCount: number,
  moveTo: (toIndex: number) => void,
): MenuItems {
  return [
    index > 0 && {
      label: i18n.t('action.moveUp'),
      icon: IconArrowUp,
      onPress: () => moveTo(index - 1),
    },
    index < itemCount - 1 && {
      label: i18n.t('action.moveDown'),
      icon: IconArrowDown,
      onPress: () => moveTo(index + 1),
    },
  ];
}
