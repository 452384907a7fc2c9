import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMessageFilled from '@tabler/icons-react-native/IconMessageFilled';
import type { ReactElement } from 'react';

import { Row, Text, useTheme } from '@/components/ui';
import { i18n } from '@/core/i18n';
import type { PresentedGrade } from '@/domains/gradebook/presenter';

/** The content of a cell in words, for its accessible label. */
export function describeGrade({ label, isSubmitted, comment }: PresentedGrade): string {
  const parts = [
    label,
    isSubmitted && i18n.t('gradebook:entry.submitted'),
    comment !== '' && i18n.t('gradebook:grid.hasComment'),
  ];
  return parts.filter(Boolean).join(', ');
}

/** The content of a cell: its value or status, the submitted tick and the comment mark. */
export function GradeText({
  grade,
  isGuidanceOnly,
}: {
  grade: PresentedGrade;
  isGuidanceOnly: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const isMuted = isGuidanceOnly || grade.fraction === null;
  const valueColor = grade.isFailing ? 'error' : 'textPrimary';
  const isOnlySubmitted = grade.isSubmitted && grade.fraction === null && grade.status === null;
  return (
    <Row gap="xs">
      {grade.isSubmitted && <IconCheck size={15} strokeWidth={2.6} color={colors.success} />}
      {!isOnlySubmitted && (
        <Text
          variant="mono"
          color={isMuted ? 'textSecondary' : valueColor}
          style={{ fontSize: 14 }}
        >
          {grade.text}
        </Text>
      )}
      {grade.comment !== '' && <IconMessageFilled size={11} color={colors.primaryText} />}
    </Row>
  );
}
