import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ProjectButton } from '@/components/projection/ProjectButton';
import { TeacherControls } from '@/components/projection/TeacherControls';
import {
  Column,
  createThemedStyles,
  IconButton,
  MenuButton,
  MissingState,
  navigateBack,
  Row,
  runAction,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { getLastPageIndex, saveLastPageIndex } from '@/domains/units/annotations';
import { getMaterial, type MaterialDetails } from '@/domains/units/queries';
import { spacing } from '@/tokens';

import { MaterialIcon } from './MaterialIcon';
import { MaterialPane } from './MaterialPane';
import { PageNavigator } from './PageNavigator';
import { useMaterialMenu } from './useMaterialMenu';

/** The frame that every viewer shares: header, actions and page navigation. */
function MaterialViewer({ material }: { material: MaterialDetails }): ReactElement {
  const { id: materialId, unit } = material;
  const { t } = useTranslation();
  const styles = useStyles();
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const [pageIndex, setPageIndex] = useState(() => getLastPageIndex(database, materialId));
  const [pageCount, setPageCount] = useState(1);
  const isReadOnly = unit.group.year.isArchived;
  const menu = useMaterialMenu(material, { isReadOnly, onDeleted: navigateBack });

  function changePage(newPageIndex: number): void {
    if (newPageIndex < 0 || newPageIndex >= pageCount) return;
    setPageIndex(newPageIndex);
    runAction(() => saveLastPageIndex(database, materialId, newPageIndex));
  }

  const pageNavigator = pageCount > 1 && (
    <PageNavigator
      materialId={materialId}
      pageIndex={pageIndex}
      pageCount={pageCount}
      onPageIndexChange={changePage}
    />
  );

  return (
    <SafeAreaView style={styles.screen}>
      <TeacherControls gap="sm" align="center" style={styles.header}>
        <IconButton icon={IconChevronLeft} label={t('action.back')} onPress={navigateBack} />
        {isTablet && <MaterialIcon kind={material.kind} size={36} />}
        <Column fill>
          <Text
            role="heading"
            variant={isTablet ? 'section' : 'bodyStrong'}
            numberOfLines={isTablet ? 1 : 2}
          >
            {material.title}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinDetails(unit.title, isTablet && unit.group.name)}
          </Text>
        </Column>
        {isTablet && pageNavigator}
        <Row>
          {menu.openEditor && (
            <IconButton icon={IconPencil} label={t('action.edit')} onPress={menu.openEditor} />
          )}
          <ProjectButton content={{ kind: 'material', materialId, pageIndex }} />
          <MenuButton label={t('action.more')} title={material.title} items={menu.items} />
        </Row>
      </TeacherControls>
      <View style={styles.content}>
        <MaterialPane
          material={material}
          pageIndex={pageIndex}
          isReadOnly={isReadOnly}
          onPageIndexChange={changePage}
          onPageCountChange={setPageCount}
        />
      </View>
      {!isTablet && pageNavigator && (
        <TeacherControls style={styles.footer}>{pageNavigator}</TeacherControls>
      )}
      {menu.sheet}
    </SafeAreaView>
  );
}

export function MaterialScreen({ materialId }: { materialId: string }): ReactElement {
  const material = useLiveQuery(getMaterial, materialId);
  if (!material) return <MissingState />;
  if (material.notebookId) return <Redirect href={`/notebook/${material.notebookId}`} />;
  return <MaterialViewer key={materialId} material={material} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
}));
