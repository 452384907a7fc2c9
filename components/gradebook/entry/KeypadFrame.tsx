import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Appear, createThemedStyles, runAction, useWindowLayout } from '@/components/ui';
import { radii, shadows, spacing } from '@/tokens';

import { useIsShort } from '../layout';
import { useEntry } from './EntryProvider';
import { Keypad, useSelection, type Selection } from './Keypad';

function KeypadDock(selection: Selection): ReactElement {
  const styles = useStyles();
  const entry = useEntry();
  const { isTablet } = useWindowLayout();
  const isShort = useIsShort();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      runAction(entry.closeEntry);
      return true;
    });
    return () => subscription.remove();
  }, [entry]);

  if (isShort) {
    return (
      <SafeAreaView edges={['top', 'bottom', 'right']} style={styles.sideDock}>
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.sideContent}>
          <Keypad {...selection} layout="side" />
        </ScrollView>
      </SafeAreaView>
    );
  }
  return (
    <Appear offsetY={32} style={styles.bottomDock}>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bottomContent}>
        <Keypad {...selection} layout={isTablet ? 'split' : 'stacked'} />
      </SafeAreaView>
    </Appear>
  );
}

interface KeypadFrameProps {
  /** True when `children` show a `KeypadPanel`, so that no keypad is docked. */
  hasPanel?: boolean;
  children: ReactNode;
}

/** While a cell is selected, docks the keypad under the screen or, in a short window, beside it. */
export function KeypadFrame({ hasPanel, children }: KeypadFrameProps): ReactElement {
  const styles = useStyles();
  const selection = useSelection();
  return (
    <View style={[styles.frame, useIsShort() && styles.shortFrame]}>
      {children}
      {selection && !hasPanel && <KeypadDock {...selection} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  shortFrame: { flexDirection: 'row' },
  bottomDock: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  bottomContent: {
    width: '100%',
    maxWidth: 820,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  sideDock: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  sideContent: { width: 370, flexGrow: 1, justifyContent: 'center', padding: spacing.md },
}));
