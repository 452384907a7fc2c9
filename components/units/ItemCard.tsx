import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, MenuButton, Row, type ListRowProps, type MenuItems } from '@/components/ui';
import { spacing } from '@/tokens';

interface ItemCardProps extends Omit<ListRowProps, 'control'> {
  menuItems: MenuItems;
  dragHandle: ReactNode;
}

/** A unit or a material in a reorderable list. */
export function ItemCard({ menuItems, dragHandle, ...row }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const control = (
    <Row>
      <MenuButton
        label={t('action.moreFor', { name: row.title })}
        title={row.title}
        items={menuItems}
      />
      {dragHandle}
    </Row>
  );
  return (
    <Card style={styles.card}>
      <ListRow {...row} control={control} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: spacing.xs } });
