import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconLayoutSidebarRight from '@tabler/icons-react-native/IconLayoutSidebarRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionControls } from '@/components/projection/ProjectButton';
import {
  useIsProjectingOnDisplay,
  useProjectionStatus,
} from '@/components/projection/useProjection';
import { TimerDial } from '@/components/timer/TimerDial';
import { useTimerControls } from '@/components/timer/useTimerControls';
import { openTool } from '@/components/tools/openTool';
import {
  Badge,
  Button,
  Column,
  IconButton,
  MenuButton,
  navigateBack,
  Row,
  Text,
  useWindowLayout,
} from '@/components/ui';
import type { Occurrence } from '@/domains/planner/occurrences';
import { formatGroupTitle } from '@/domains/school/labels';
import { toolNames } from '@/domains/tools/toolNames';

import { CompactClassClock } from './ClassClock';

/** The width from which the title and every button fit on one line. */
const SINGLE_LINE_MIN_WIDTH = 740;
/** The width from which the large title and the badge fit too. */
const WIDE_HEADER_MIN_WIDTH = 880;

const TIMER_SIZE = 54;
const NARROW_TIMER_SIZE = 48;

interface ClassHeaderProps {
  occurrence: Occurrence;
  title: string;
  availableWidth: number;
  isPanelOpen: boolean;
  onTogglePanel: () => void;
  onBlankPage: () => void;
  onEnd: () => void;
}

export function ClassHeader({
  occurrence,
  title,
  availableWidth,
  isPanelOpen,
  onTogglePanel,
  onBlankPage,
  onEnd,
}: ClassHeaderProps): ReactElement {
  const { t } = useTranslation(['classMode', 'projection', 'tools']);
  const { isTablet } = useWindowLayout();
  const isOnDisplay = useIsProjectingOnDisplay();
  const status = useProjectionStatus();
  const hasTimer = useTimerControls().status !== 'idle' && !isPanelOpen;
  const hasClock = !(isTablet && isPanelOpen);
  const isSingleLine = availableWidth >= SINGLE_LINE_MIN_WIDTH;
  const isWide = availableWidth >= WIDE_HEADER_MIN_WIDTH;
  const narrowTitleVariant = isTablet ? 'section' : 'labelStrong';
  const toolItems = toolNames.map((name) => ({
    label: t(`tools:name.${name}`),
    onPress: () => openTool(name, occurrence.group.id),
  }));
  const buttons = (
    <Row gap={isTablet ? 'xs' : undefined}>
      <ProjectionControls hasToggles />
      <IconButton icon={IconFilePlus} label={t('blankPage')} onPress={onBlankPage} />
      <MenuButton icon={IconLayoutGrid} label={t('tools')} items={toolItems} />
      <IconButton
        icon={IconLayoutSidebarRight}
        label={t('panel.title')}
        isSelected={isPanelOpen}
        onPress={onTogglePanel}
      />
    </Row>
  );

  return (
    <Column gap="sm">
      <Row gap="md">
        <IconButton
          variant="outlined"
          icon={IconChevronLeft}
          label={t('leave')}
          onPress={navigateBack}
        />
        <Column fill>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {isTablet ? formatGroupTitle(occurrence.group) : occurrence.group.name}
          </Text>
          <Text
            role="heading"
            variant={isWide ? 'heading' : narrowTitleVariant}
            numberOfLines={isSingleLine ? 1 : 2}
          >
            {title}
          </Text>
        </Column>
        {isSingleLine && hasTimer && <TimerDial size={TIMER_SIZE} />}
        {isSingleLine && hasClock && <CompactClassClock occurrence={occurrence} />}
        {isWide && isOnDisplay && (
          <Badge
            tone={status === 'live' ? 'success' : 'warning'}
            label={t(`projection:status.${status}`)}
          />
        )}
        {isSingleLine && buttons}
        <Button
          variant="destructive"
          isCompact={!isTablet}
          label={t('end.button')}
          onPress={onEnd}
        />
      </Row>
      {!isSingleLine && (
        <Row gap="sm">
          <Column fill>
            {hasTimer ? (
              <TimerDial size={NARROW_TIMER_SIZE} />
            ) : (
              hasClock && <CompactClassClock occurrence={occurrence} />
            )}
          </Column>
          {buttons}
        </Row>
      )}
    </Column>
  );
}
