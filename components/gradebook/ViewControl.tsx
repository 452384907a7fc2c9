import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { runAction, SegmentedControl, useWindowLayout } from '@/components/ui';

import { useEntry } from './entry/EntryProvider';

export type GradebookView = 'activities' | 'students' | 'criteria' | 'competences';

interface ViewControlProps {
  views: GradebookView[];
  value: GradebookView;
  /** Takes a phone's whole width, and scrolls when the labels are wider. */
  isFullWidth: boolean;
  onChange: (view: GradebookView) => void;
}

export function ViewControl({
  views,
  value,
  isFullWidth,
  onChange,
}: ViewControlProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const { screenInset } = useWindowLayout();
  const entry = useEntry();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function selectView(view: GradebookView): void {
    if (views.indexOf(view) < views.length / 2) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
    runAction(() => {
      entry.closeEntry();
      onChange(view);
    });
  }

  const control = (
    <SegmentedControl
      label={t('view.label')}
      isDense={isFullWidth}
      options={views.map((view) => ({ value: view, label: t(`view.${view}`) }))}
      value={value}
      onChange={selectView}
    />
  );
  if (!isFullWidth) return control;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -screenInset }}
      contentContainerStyle={{
        flexGrow: 1,
        flexDirection: 'column',
        paddingHorizontal: screenInset,
      }}
    >
      {control}
    </ScrollView>
  );
}
