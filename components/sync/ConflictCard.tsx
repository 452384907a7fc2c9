import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, runAction, Text } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { spacing } from '@/tokens';

interface ConflictCardProps {
  kindLabel: string;
  timeMs: number;
  names: string[];
  onRestore: () => void;
  onDiscard: () => void;
  children: ReactNode;
}

/** One entry of Replaced edits. */
export function ConflictCard({
  kindLabel,
  timeMs,
  names,
  onRestore,
  onDiscard,
  children,
}: ConflictCardProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Column style={{ paddingBottom: spacing.lg }}>
      <Card gap="md">
        <Column>
          <Text variant="label" color="textSecondary">
            {joinDetails(kindLabel, formatDate(timeMs, 'dateTime'))}
          </Text>
          <Text variant="section" numberOfLines={3}>
            {joinDetails(...names) || kindLabel}
          </Text>
        </Column>
        {children}
        <Row gap="sm" justify="flex-end">
          <Button
            variant="secondary"
            isCompact
            label={t('lostValues.discard')}
            onPress={() => runAction(onDiscard)}
          />
          <Button isCompact label={t('lostValues.restore')} onPress={() => runAction(onRestore)} />
        </Row>
      </Card>
    </Column>
  );
}
