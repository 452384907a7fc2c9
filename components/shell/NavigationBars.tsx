import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, Row, Touchable, useTheme, type TouchableProps } from '@/components/ui';
import { radii, shadows, spacing } from '@/tokens';

import type { AreaName } from './areas';
import { NavigationItem } from './NavigationItem';

interface NavigationBarProps {
  selectedArea: AreaName;
  onCreate: () => void;
}

function CreateButton({ style, onPress }: TouchableProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('navigation.create')}
      onPress={onPress}
      style={[useStyles().createButton, style]}
    >
      <IconPlus size={26} color={colors.onPrimary} />
    </Touchable>
  );
}

const RAIL_AREAS: AreaName[] = ['home', 'timetable', 'notebooks', 'subjects', 'grades', 'tools'];
const RAIL_WIDTH = 92;

export function NavigationRail({ selectedArea, onCreate }: NavigationBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.xxxl,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <View
      role="navigation"
      style={[styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left }]}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.railContent, padding]}
      >
        <CreateButton onPress={onCreate} style={styles.railCreateButton} />
        {RAIL_AREAS.map((name) => (
          <NavigationItem key={name} name={name} isSelected={name === selectedArea} />
        ))}
        <NavigationItem
          name="settings"
          isSelected={selectedArea === 'settings'}
          style={styles.railFooter}
        />
      </ScrollView>
    </View>
  );
}

const TAB_BAR_AREAS: AreaName[] = ['home', 'timetable', 'grades'];

export function TabBar({ selectedArea, onCreate }: NavigationBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const selectedTab = TAB_BAR_AREAS.includes(selectedArea) ? selectedArea : 'more';
  function renderTab(name: AreaName): ReactElement {
    return <NavigationItem name={name} isSelected={name === selectedTab} style={styles.tab} />;
  }
  return (
    <Row
      role="navigation"
      align="flex-start"
      style={[
        styles.tabBar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {renderTab('home')}
      {renderTab('timetable')}
      <CreateButton onPress={onCreate} style={styles.tabCreateButton} />
      {renderTab('grades')}
      {renderTab('more')}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  createButton: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.divider },
  railContent: { flexGrow: 1, gap: 2 },
  railCreateButton: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    marginBottom: spacing.xl,
    borderRadius: 20,
  },
  railFooter: { marginTop: 'auto' },
  tabBar: {
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  tab: { flex: 1 },
  tabCreateButton: {
    width: 62,
    height: 62,
    marginTop: -14,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
  },
}));
