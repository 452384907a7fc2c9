import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconShare from '@tabler/icons-react-native/IconShare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { eventIcons } from '@/components/calendar/agendaPresentation';
import { EventSheet } from '@/components/calendar/EventSheet';
import { ExtraClassSheet } from '@/components/calendar/ExtraClassSheet';
import { MenuButton, runJob } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { createDocumentPdf, PDF_MIME_TYPE } from '@/core/print/pdf';
import { useServices } from '@/core/services';
import type { CalendarEvent } from '@/domains/planner/schema';
import { buildWeekDocument } from '@/domains/planner/weekDocument';
import type { SchoolYear } from '@/domains/school/schema';

import { openTimetableEditor } from './navigation';

const EVENT_MENU_KINDS = ['meeting', 'holiday', 'termDate'] as const;

interface TimetableMenusProps {
  year: SchoolYear;
  /** The selected date: the default of new entries, and the week to print. */
  date: CalendarDate;
}

export function TimetableMenus({ year, date }: TimetableMenusProps): ReactElement {
  const { t } = useTranslation('planner');
  const services = useServices();
  const [openSheet, setOpenSheet] = useState<CalendarEvent['kind'] | 'extraClass' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function exportWeek(deliver: (uri: string) => Promise<void>): Promise<void> {
    const uri = await runJob(t('print.progress'), () =>
      createDocumentPdf(services, buildWeekDocument(services.database, date)),
    );
    if (uri) await deliver(uri);
  }

  return (
    <>
      {!year.isArchived && (
        <MenuButton
          variant="outlined"
          icon={IconCalendarPlus}
          label={t('event.addToCalendar')}
          items={[
            ...EVENT_MENU_KINDS.map((kind) => ({
              label: t(`event.add.${kind}`),
              icon: eventIcons[kind].icon,
              onPress: () => setOpenSheet(kind),
            })),
            {
              label: t('extra.add'),
              icon: IconChalkboard,
              onPress: () => setOpenSheet('extraClass'),
            },
          ]}
        />
      )}
      <MenuButton
        variant="outlined"
        label={t('view.options')}
        items={[
          !year.isArchived && {
            label: t('editor.title'),
            icon: IconPencil,
            onPress: () => openTimetableEditor(year.id),
          },
          {
            label: t('print.action'),
            icon: IconPrinter,
            onPress: () => exportWeek((uri) => services.printing.printPdf(uri)),
          },
          {
            label: t('print.share'),
            icon: IconShare,
            onPress: () => exportWeek((uri) => services.sharing.shareFile(uri, PDF_MIME_TYPE)),
          },
        ]}
      />
      {openSheet === 'extraClass' && (
        <ExtraClassSheet year={year} initialDate={date} onClose={closeSheet} />
      )}
      {openSheet && openSheet !== 'extraClass' && (
        <EventSheet initialKind={openSheet} initialDate={date} onClose={closeSheet} />
      )}
    </>
  );
}
