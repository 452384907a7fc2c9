import { zodResolver } from '@hookform/resolvers/zod';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  Field,
  FormSheet,
  FormTextField,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listAnnotations } from '@/domains/units/annotations';
import { createPageFormSchema } from '@/domains/units/forms';
import { MIN_TARGET_SIZE, spacing } from '@/tokens';

interface PageNavigatorProps {
  /** Lists the material's annotated pages in "Go to page". */
  materialId?: string;
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** Keeps Previous enabled on the first page, where it reports -1. */
  canStepPastStart?: boolean;
  /** Keeps Next enabled on the last page, where it reports `pageCount`. */
  canStepPastEnd?: boolean;
  isVertical?: boolean;
}

function GoToPageSheet(props: PageNavigatorProps & { onClose: () => void }): ReactElement {
  const { materialId, pageIndex, pageCount, onClose } = props;
  const { t } = useTranslation('units');
  const annotations = useLiveQuery(listAnnotations, materialId ?? '');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPageFormSchema(pageCount)),
    defaultValues: { pageNumber: String(pageIndex + 1) },
  });

  function goToPage(newPageIndex: number): void {
    onClose();
    props.onPageIndexChange(newPageIndex);
  }
  const submitPage = handleSubmit(({ pageNumber }) => goToPage(pageNumber - 1));

  return (
    <FormSheet
      title={t('viewer.goToPage')}
      submitLabel={t('viewer.go')}
      width={400}
      isDirty={false}
      onSubmit={submitPage}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="pageNumber"
        label={t('viewer.pageNumber')}
        hint={t('viewer.pageRange', { count: pageCount })}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitPage()}
      />
      {annotations.length > 0 && (
        <Field label={t('viewer.annotatedPages')}>
          <Row gap="sm" wrap>
            {annotations.map((annotation) => (
              <Chip
                key={annotation.id}
                label={String(annotation.pageIndex + 1)}
                aria-label={t('viewer.page', { number: annotation.pageIndex + 1 })}
                isSelected={annotation.pageIndex === pageIndex}
                onPress={() => goToPage(annotation.pageIndex)}
              />
            ))}
          </Row>
        </Field>
      )}
    </FormSheet>
  );
}

/** Previous, next, and the position, which opens "Go to page". */
export function PageNavigator(props: PageNavigatorProps): ReactElement {
  const { pageIndex, pageCount, onPageIndexChange } = props;
  const { t } = useTranslation('units');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row justify="center" style={props.isVertical && styles.vertical}>
      <IconButton
        variant="outlined"
        icon={IconChevronLeft}
        label={t('viewer.previousPage')}
        disabled={pageIndex <= 0 && !props.canStepPastStart}
        onPress={() => onPageIndexChange(pageIndex - 1)}
      />
      <Touchable
        aria-label={t('viewer.pagePosition', { number: pageIndex + 1, count: pageCount })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.position}
      >
        <Text variant="monoStrong">{`${pageIndex + 1} / ${pageCount}`}</Text>
      </Touchable>
      <IconButton
        variant="outlined"
        icon={IconChevronRight}
        label={t('viewer.nextPage')}
        disabled={pageIndex >= pageCount - 1 && !props.canStepPastEnd}
        onPress={() => onPageIndexChange(pageIndex + 1)}
      />
      {isSheetOpen && <GoToPageSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  vertical: { flexDirection: 'column' },
  position: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
