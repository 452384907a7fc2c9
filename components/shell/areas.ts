import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconTable from '@tabler/icons-react-native/IconTable';
import { router } from 'expo-router';

/** The top-level areas, each a route of the tab navigator. */
export const areas = {
  home: { path: '/', icon: IconHome },
  timetable: { path: '/timetable', icon: IconCalendarWeek },
  notebooks: { path: '/notebooks', icon: IconNotebook },
  subjects: { path: '/subjects', icon: IconBooks },
  grades: { path: '/grades', icon: IconTable },
  tools: { path: '/tools', icon: IconLayoutGrid },
  settings: { path: '/settings', icon: IconSettings },
  more: { path: '/more', icon: IconLayoutGrid },
};

export type AreaName = keyof typeof areas;

/** Leading path segments of the detail screens that belong to one area wherever they are opened. */
const detailSegments: Partial<Record<AreaName, string[]>> = {
  subjects: ['years', 'year', 'subject', 'group', 'unit', 'import/unit'],
  grades: [
    'import/spreadsheet',
    'activity',
    'student',
    'students',
    'meeting',
    'rubric',
    'rubrics',
    'scoring',
    'exam',
    'exams',
  ],
};

export function findAreaName(pathname: string): AreaName | undefined {
  const [, segment = ''] = pathname.split('/');
  return (Object.keys(areas) as AreaName[]).find(
    (name) =>
      areas[name].path === `/${segment}` ||
      detailSegments[name]?.some((prefix) => `${pathname}/`.startsWith(`/${prefix}/`)),
  );
}

/** Closes the detail screens above the tabs and shows the area. */
export function openArea(name: AreaName): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(areas[name].path);
}
