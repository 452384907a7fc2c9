import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';

import { IconTile, type Icon } from '@/components/ui';
import type { ActivityType } from '@/domains/gradebook/schema';
import type { AccentName } from '@/tokens';

export const typeAccents: Record<ActivityType, AccentName> = {
  exam: 'blue',
  dailyWork: 'green',
  submission: 'amber',
  project: 'violet',
};

const typeIcons: Record<ActivityType, Icon> = {
  exam: IconFileText,
  dailyWork: IconPencil,
  submission: IconInbox,
  project: IconBulb,
};

export function TypeTile({
  type,
  guidanceOnly,
}: {
  type: ActivityType;
  guidanceOnly?: boolean;
}): ReactElement {
  return (
    <IconTile
      icon={typeIcons[type]}
      accent={guidanceOnly ? 'slate' : typeAccents[type]}
      size={36}
    />
  );
}
