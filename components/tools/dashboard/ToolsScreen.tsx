import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  Row,
  Screen,
  SegmentedControl,
  SelectField,
  useWindowLayout,
} from '@/components/ui';
import { formatGroupTitle } from '@/domains/school/labels';

import { useDefaultGroup } from '../useDefaultGroup';
import { NoiseTile } from './NoiseTile';
import { ChallengeTile, HistoryTile, IdeasTile, JarTile, TimerTile, WheelTile } from './tiles';

const THREE_COLUMN_MIN_WIDTH = 1000;
const MAX_SEGMENT_COUNT = 5;
const MAX_SEGMENT_LENGTH = 12;

function TilePair({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <Row
      gap={isTablet ? 'lg' : 'sm'}
      align="stretch"
      style={{ flexGrow: 1, minHeight: isTablet ? 230 : 200 }}
    >
      <Column fill>{first}</Column>
      <Column fill>{second}</Column>
    </Row>
  );
}

function ToolTiles({ groupId }: { groupId: string | null }): ReactElement {
  const { width, isTablet } = useWindowLayout();
  const tilePairs = (
    <>
      <TilePair first={<JarTile groupId={groupId} />} second={<WheelTile groupId={groupId} />} />
      <TilePair first={<TimerTile />} second={<ChallengeTile groupId={groupId} />} />
    </>
  );
  if (width < THREE_COLUMN_MIN_WIDTH) {
    return (
      <Column gap={isTablet ? 'lg' : 'sm'} style={{ flexGrow: 1 }}>
        <View style={{ height: 380 }}>
          <NoiseTile groupId={groupId} />
        </View>
        {tilePairs}
        <HistoryTile groupId={groupId} />
        <IdeasTile groupId={groupId} />
      </Column>
    );
  }
  // 69% is 38% plus half of the rest, which aligns the last column of both rows.
  return (
    <>
      <Row gap="lg" align="stretch" style={{ flexGrow: 1 }}>
        <Column style={{ width: '38%' }}>
          <NoiseTile groupId={groupId} />
        </Column>
        <Column fill gap="lg">
          {tilePairs}
        </Column>
      </Row>
      <Row gap="lg" align="stretch">
        <Column style={{ width: '69%' }}>
          <HistoryTile groupId={groupId} />
        </Column>
        <Column fill>
          <IdeasTile groupId={groupId} />
        </Column>
      </Row>
    </>
  );
}

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation(['tools', 'common']);
  const { width } = useWindowLayout();
  const { groups, defaultGroup, taughtGroup } = useDefaultGroup();
  // A manual choice lasts until the next class starts.
  const [choice, setChoice] = useState<{ groupId: string; taughtGroupId?: string } | null>(null);
  const chosenGroupId = choice?.taughtGroupId === taughtGroup?.groupId ? choice?.groupId : null;
  const group = groups.find(({ id }) => id === chosenGroupId) ?? defaultGroup;
  const groupId = group?.id ?? null;

  const names = groups.map(({ name }) => name);
  const fitsSegments =
    width >= THREE_COLUMN_MIN_WIDTH &&
    names.length <= MAX_SEGMENT_COUNT &&
    new Set(names).size === names.length &&
    names.every((name) => name.length <= MAX_SEGMENT_LENGTH);
  const pickerProps = {
    label: t('group'),
    value: groupId,
    options: groups.map((option) => ({
      value: option.id,
      label: fitsSegments ? option.name : formatGroupTitle(option),
    })),
    onChange: (value: string) => setChoice({ groupId: value, taughtGroupId: taughtGroup?.groupId }),
  };
  const hasPicker = groups.length > 1;
  const taughtContext =
    taughtGroup?.groupId === groupId && t(taughtGroup.isNow ? 'forCurrentClass' : 'forNextClass');

  return (
    <Screen
      title={t('common:navigation.tools')}
      context={taughtContext || (group ? formatGroupTitle(group) : undefined)}
      actions={hasPicker && fitsSegments && <SegmentedControl {...pickerProps} />}
    >
      {hasPicker && !fitsSegments && <SelectField {...pickerProps} />}
      <ToolTiles groupId={groupId} />
    </Screen>
  );
}
