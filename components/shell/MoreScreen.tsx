import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Screen } from '@/components/ui';

import { areas, openArea } from './areas';

const rows = [
  { name: 'notebooks', accent: 'blue' },
  { name: 'subjects', accent: 'green' },
  { name: 'tools', accent: 'amber' },
  { name: 'settings', accent: 'slate' },
] as const;

/** The areas that do not fit in the phone's tab bar. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.more')} isNarrow>
      <ListCard>
        {rows.map(({ name, accent }) => (
          <ListRow
            key={name}
            title={t(`navigation.${name}`)}
            leading={<IconTile icon={areas[name].icon} accent={accent} />}
            onPress={() => openArea(name)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
