import IconCloudCheck from '@tabler/icons-react-native/IconCloudCheck';
import IconCloudDown from '@tabler/icons-react-native/IconCloudDown';
import IconCloudPause from '@tabler/icons-react-native/IconCloudPause';
import IconCloudUp from '@tabler/icons-react-native/IconCloudUp';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';

import type { Icon } from '@/components/ui';
import type { SyncPhase } from '@/domains/sync/hooks';
import type { AccentName } from '@/tokens';

export const phaseIcons: Record<SyncPhase, { icon: Icon; accent: AccentName }> = {
  paused: { icon: IconCloudPause, accent: 'amber' },
  syncing: { icon: IconRefresh, accent: 'blue' },
  pending: { icon: IconCloudUp, accent: 'blue' },
  incomplete: { icon: IconCloudDown, accent: 'slate' },
  synced: { icon: IconCloudCheck, accent: 'green' },
};
