import IconBook from '@tabler/icons-react-native/IconBook';
import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconCalendarEvent from '@tabler/icons-react-native/IconCalendarEvent';
import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconTable from '@tabler/icons-react-native/IconTable';
import IconUser from '@tabler/icons-react-native/IconUser';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import IconWriting from '@tabler/icons-react-native/IconWriting';

import type { Icon } from '@/components/ui';
import type { SearchKind, SearchResult } from '@/domains/search/search';
import type { AccentName } from '@/tokens';

interface KindPresentation {
  icon: Icon;
  accent: AccentName;
  getPath: (result: SearchResult) => string;
}

/** In the order in which the results are listed. */
export const searchKinds: Record<SearchKind, KindPresentation> = {
  subject: { icon: IconBooks, accent: 'green', getPath: ({ id }) => `/subject/${id}` },
  group: { icon: IconUsers, accent: 'green', getPath: ({ id }) => `/group/${id}` },
  student: { icon: IconUser, accent: 'cyan', getPath: ({ id }) => `/student/${id}` },
  notebook: { icon: IconNotebook, accent: 'blue', getPath: ({ id }) => `/notebook/${id}` },
  bookmark: {
    icon: IconBookmark,
    accent: 'rose',
    getPath: ({ id, parentId }) => `/notebook/${parentId}?pageId=${id}`,
  },
  unit: { icon: IconBook, accent: 'indigo', getPath: ({ id }) => `/unit/${id}` },
  material: { icon: IconFileText, accent: 'rose', getPath: ({ id }) => `/material/${id}` },
  task: { icon: IconListCheck, accent: 'amber', getPath: ({ id }) => `/tasks?taskId=${id}` },
  lesson: { icon: IconChalkboard, accent: 'blue', getPath: ({ id }) => `/lesson/${id}` },
  event: {
    icon: IconCalendarEvent,
    accent: 'violet',
    getPath: ({ date }) => `/timetable?date=${date}`,
  },
  activity: { icon: IconTable, accent: 'green', getPath: ({ id }) => `/activity/${id}` },
  rubric: { icon: IconListDetails, accent: 'violet', getPath: ({ id }) => `/rubric/${id}` },
  exam: { icon: IconWriting, accent: 'amber', getPath: ({ id }) => `/exam/${id}` },
  idea: { icon: IconBulb, accent: 'cyan', getPath: () => '/tool/ideas' },
};
