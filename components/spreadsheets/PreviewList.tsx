import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Section } from '@/components/ui';
import { joinDetails } from '@/core/text';

const INITIAL_ITEM_COUNT = 5;
/** Each further page, which keeps a file with thousands of flags responsive. */
const PAGE_ITEM_COUNT = 100;

interface PreviewListProps<Item> {
  title: string;
  items: Item[];
  initialCount?: number;
  renderItem: (item: Item) => ReactElement;
}

/** A titled card of the first items, with a button for more. Nothing when there are none. */
export function PreviewList<Item>({
  title,
  items,
  initialCount = INITIAL_ITEM_COUNT,
  renderItem,
}: PreviewListProps<Item>): ReactElement | null {
  const { t } = useTranslation('spreadsheets');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  const nextCount = Math.min(PAGE_ITEM_COUNT, items.length - visibleCount);
  return (
    <Section title={joinDetails(title, String(items.length))}>
      <ListCard>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {nextCount > 0 && (
          <Button
            variant="text"
            label={t('showMore', { count: nextCount })}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        )}
      </ListCard>
    </Section>
  );
}
