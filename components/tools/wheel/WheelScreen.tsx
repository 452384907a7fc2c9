import IconRotateClockwise from '@tabler/icons-react-native/IconRotateClockwise';
import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  Banner,
  Button,
  ListCard,
  ListRow,
  runAction,
  SegmentedControl,
  SwitchRow,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import type { GroupDetails } from '@/domains/school/queries';
import { getWheel, resetDraws, updateWheel } from '@/domains/tools/wheel';
import { dismissSpin, SPIN_DURATION_MS, spinWheel, useSpinStore } from '@/domains/tools/wheelSpin';

import { ToolLayout } from '../ToolLayout';
import { WheelItemList } from './WheelItemList';

export function WheelScreen({ group }: { group: GroupDetails }): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const services = useServices();
  const { database } = services;
  const { source, excludesDrawn, entries, totalCount, earnedSpinCount } = useLiveQuery(
    getWheel,
    group.id,
  );
  const { spin, isSpinning } = useSpinStore();
  const drawnCount = totalCount - entries.length;
  useEffect(() => dismissSpin, [source]);

  async function startSpin(): Promise<void> {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    spinWheel(services, group.id, isMotionReduced ? 0 : SPIN_DURATION_MS);
  }

  const controls = (
    <>
      {spin && !isSpinning && (
        <Button variant="secondary" label={t('common:action.done')} onPress={dismissSpin} />
      )}
      <Button
        fill
        icon={IconRotateClockwise}
        label={t('wheel.spin')}
        disabled={isSpinning || entries.length === 0}
        onPress={() => runAction(startSpin)}
      />
    </>
  );

  return (
    <ToolLayout
      tool="wheel"
      group={group}
      controls={controls}
      stageAction={{ label: t('wheel.spinWheel'), onPress: () => runAction(startSpin) }}
    >
      <SegmentedControl
        label={t('wheel.drawFrom')}
        value={source}
        options={(['prizes', 'students'] as const).map((value) => ({
          value,
          label: t(`wheel.source.${value}`),
        }))}
        onChange={(value) => runAction(() => updateWheel(database, group.id, { source: value }))}
      />
      {source === 'prizes' && earnedSpinCount > 0 && (
        <Banner
          tone="success"
          icon={IconTrophy}
          message={t('wheel.earnedSpins', { count: earnedSpinCount })}
        />
      )}
      {totalCount === 0 ? (
        <Banner message={t(`wheel.empty.${source}`)} />
      ) : (
        <ListCard>
          <SwitchRow
            title={t('wheel.noRepeat')}
            subtitle={t('wheel.remaining', { count: entries.length, totalCount })}
            value={excludesDrawn}
            onChange={(value) =>
              runAction(() =>
                updateWheel(database, group.id, { excludesDrawn: value, drawnIds: [] }),
              )
            }
          />
          {drawnCount > 0 && (
            <ListRow
              title={t('wheel.putBack')}
              titleColor="primaryText"
              trailing={false}
              onPress={() => runAction(() => resetDraws(database, group.id))}
            />
          )}
        </ListCard>
      )}
      {source === 'prizes' && <WheelItemList groupId={group.id} />}
    </ToolLayout>
  );
}
