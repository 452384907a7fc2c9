import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components/ui';
import { formatDate } from '@/core/i18n/format';
import type { TimetableVersion } from '@/domains/planner/timetable';

interface VersionPickerProps {
  /** The version in force, followed by the scheduled ones. */
  versions: TimetableVersion[];
  selectedVersion: TimetableVersion;
  /** True while the selected version has unsaved changes. */
  isLocked: boolean;
  onSelect: (version: TimetableVersion) => void;
}

export function VersionPicker({
  versions,
  selectedVersion,
  isLocked,
  onSelect,
}: VersionPickerProps): ReactElement | null {
  const { t } = useTranslation('planner');
  if (versions.length < 2) return null;

  function formatVersion({ validFrom, validUntil }: TimetableVersion, index: number): string {
    return index === 0
      ? t('editor.versionUntil', { date: validUntil && formatDate(validUntil, 'dayMonth') })
      : t('editor.versionFrom', { date: validFrom && formatDate(validFrom, 'dayMonth') });
  }

  return (
    <Row role="radiogroup" aria-label={t('editor.version')} gap="sm" wrap>
      {versions.map((version, index) => {
        const isSelected = version === selectedVersion;
        return (
          <Chip
            key={version.validFrom}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            disabled={isLocked && !isSelected}
            label={formatVersion(version, index)}
            onPress={() => !isSelected && onSelect(version)}
          />
        );
      })}
    </Row>
  );
}
