import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SwitchRow } from '@/components/ui';

interface AnnotationsSwitchProps {
  value: boolean;
  onChange: (includesAnnotations: boolean) => void;
}

export function AnnotationsSwitch(props: AnnotationsSwitchProps): ReactElement {
  const { t } = useTranslation('units');
  return (
    <ListCard>
      <SwitchRow
        title={t('copy.includeAnnotations')}
        subtitle={t('copy.includeAnnotationsHint')}
        {...props}
      />
    </ListCard>
  );
}
