import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconLayoutSidebarRight from '@tabler/icons-react-native/IconLayoutSidebarRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionControls } from '@/components/projection/ProjectButton';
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
import { useProjectionMode } from '@/core/projectionMode';
import { joinDetails } from '@/core/text';
import type { Occurrence } from '@/domains/planner/occurrences';
import { selectAudienceContent, useAudienceStore } from '@/domains/projection/audienceStore';
import { formatGroupTitle } from '@/domains/school/labels';
import { toolNames } from '@/domains/tools/toolNames';

import { useClassTimes } from './ClassClock';

/** The width from which the title and every button fit on one line. */
const SINGLE_LINE_MIN_WIDTH = 740;

interface ClassHeaderProps {
  occurrence: Occurrence;
  title: string;
  availableWidth: number;
  isPanelOpen: boolean;
  onTogglePanel: () => void;
  onBlankPage: () => void;
  onEnd: () => void;
}

function InlineClock({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { time, timeLeft } = useClassTimes(occurrence);
  return (
    <Column fill>
      <Text variant="monoStrong">{time}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {timeLeft}
      </Text>
    </Column>
  );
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
  const { time } = useClassTimes(occurrence);
  const hasDisplay = useProjectionMode() === 'externalDisplay';
  const isOnDisplay = useAudienceStore(selectAudienceContent) !== null && hasDisplay;
  const isSingleLine = availableWidth >= SINGLE_LINE_MIN_WIDTH;
  const toolItems = toolNames.map((name) => ({
    label: t(`tools:name.${name}`),
    onPress: () => openTool(name, occurrence.group.id),
  }));
  const buttons = (
    <Row gap={isTablet ? 'xs' : undefined}>
      <ProjectionControls isExpanded />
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
    <Column gap="xs">
      <Row gap="md">
        <IconButton
          variant="outlined"
          icon={IconChevronLeft}
          label={t('leave')}
          onPress={navigateBack}
        />
        <Column fill>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {joinDetails(isSingleLine && !isPanelOpen && time, formatGroupTitle(occurrence.group))}
          </Text>
          <Text role="heading" variant={isTablet ? 'heading' : 'section'} numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {isSingleLine && isOnDisplay && <Badge tone="success" label={t('projection:projecting')} />}
        {isSingleLine && buttons}
        <Button variant="destructive" label={t('end.button')} onPress={onEnd} />
      </Row>
      {!isSingleLine && (
        <Row gap="sm">
          <InlineClock occurrence={occurrence} />
          {buttons}
        </Row>
      )}
    </Column>
  );
}
