import { FlashList } from '@shopify/flash-list';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  createThemedStyles,
  EmptyState,
  Row,
  Screen,
  showToast,
  Text,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import { presentLostValue } from '@/domains/sync/lostValuePresenter';
import {
  dismissLostValue,
  listLostValues,
  restoreLostValue,
  type LostValue,
} from '@/domains/sync/lostValues';
import { listPurgeConflicts } from '@/domains/sync/purgeConflicts';
import { radii, spacing } from '@/tokens';

import { ConflictCard } from './ConflictCard';
import { PurgeConflictCard } from './PurgeConflictCard';

interface VersionCellProps {
  caption: string;
  text: string;
  isReplaced?: boolean;
}

function VersionCell({ caption, text, isReplaced }: VersionCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Column fill style={[styles.version, isReplaced && styles.replacedVersion]}>
      <Text variant="caption" color={isReplaced ? 'primaryText' : 'textSecondary'}>
        {caption}
      </Text>
      <Text variant="bodyStrong" selectable>
        {text}
      </Text>
    </Column>
  );
}

function LostValueCard({ lostValue }: { lostValue: LostValue }): ReactElement {
  const { t } = useTranslation('sync');
  const database = useDatabase();
  const { kindLabel, fields, note } = presentLostValue(lostValue, useGradePresenter());

  function restoreValue(): void {
    showToast({ message: t('lostValues.restored'), onUndo: restoreLostValue(database, lostValue) });
  }

  function discardValue(): void {
    showToast({
      message: t('lostValues.discarded'),
      onUndo: dismissLostValue(database, lostValue),
    });
  }

  return (
    <ConflictCard
      kindLabel={kindLabel}
      timeMs={lostValue.editedAt}
      names={lostValue.names}
      onRestore={restoreValue}
      onDiscard={discardValue}
    >
      {fields.map(({ label, replacedText, currentText }) => (
        <Row key={label} gap="sm" align="stretch">
          <VersionCell
            caption={joinDetails(label, t('lostValues.replaced'))}
            text={replacedText}
            isReplaced
          />
          <VersionCell caption={joinDetails(label, t('lostValues.current'))} text={currentText} />
        </Row>
      ))}
      {!!note && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
    </ConflictCard>
  );
}

export function LostValuesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const lostValues = useLiveQuery(listLostValues, useCurrentMinute());
  const entries = [...useLiveQuery(listPurgeConflicts), ...lostValues];
  const isEmpty = entries.length === 0;
  return (
    <Screen title={t('lostValues.title')} hasBackButton isNarrow isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon={IconHistory}
          accent="violet"
          title={t('lostValues.empty')}
          message={t('lostValues.explanation')}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={(item) => ('purgeId' in item ? item.purgeId : item.hlcTimestamp)}
          ListHeaderComponent={
            <Text color="textSecondary" style={styles.explanation}>
              {t('lostValues.explanation')}
            </Text>
          }
          renderItem={({ item }) =>
            'purgeId' in item ? (
              <PurgeConflictCard key={item.purgeId} conflict={item} />
            ) : (
              <LostValueCard lostValue={item} />
            )
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  explanation: { paddingBottom: spacing.lg },
  version: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  replacedVersion: { backgroundColor: colors.primaryContainer },
}));
