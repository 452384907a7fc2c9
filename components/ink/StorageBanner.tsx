import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, createThemedStyles, runAction } from '@/components/ui';
import { reportError } from '@/core/errorReporting';
import { isStorageFullError } from '@/core/errors';
import { useServices } from '@/core/services';
import type { InkEditor } from '@/domains/ink/editor';
import { ensureStorageReserve, isStorageLow } from '@/domains/ink/storageReserve';
import { saveUnsavedStroke } from '@/domains/ink/unsavedStroke';
import { radii, shadows } from '@/tokens';

import { TOOLBAR_INSET } from './ToolbarSurface';

/**
 * Checks the free space, and restores the reserve, when the canvas opens, when the app returns to
 * the foreground and after a stroke has failed.
 */
function useLowStorageWarning({ surfaces }: InkEditor): [isShown: boolean, dismiss: () => void] {
  const { files, lifecycle } = useServices();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    function checkStorage(): void {
      if (lifecycle.getState() !== 'active' || surfaces.unsaved.getState()) return;
      setIsShown(isStorageLow(files));
      ensureStorageReserve(files).catch(reportError);
    }
    checkStorage();
    const unsubscribeFromLifecycle = lifecycle.subscribe(checkStorage);
    const unsubscribeFromStore = surfaces.unsaved.subscribe(checkStorage);
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromStore();
    };
  }, [files, lifecycle, surfaces]);
  return [isShown, () => setIsShown(false)];
}

/** Warns that the storage is nearly full, or that writing is paused by an unsaved stroke. */
export function StorageBanner({ editor }: { editor: InkEditor }): ReactElement | null {
  const { t } = useTranslation(['ink', 'common']);
  const styles = useStyles();
  const unsaved = useStore(editor.surfaces.unsaved);
  const [hasWarning, dismissWarning] = useLowStorageWarning(editor);
  if (!unsaved && !hasWarning) return null;
  return (
    <View style={styles.banner}>
      {unsaved ? (
        <Banner
          tone="error"
          title={t('unsaved.title')}
          message={t(
            isStorageFullError(unsaved.error) ? 'unsaved.storageFull' : 'unsaved.unexpected',
          )}
          action={{
            label: t('common:action.retry'),
            onPress: () => runAction(() => saveUnsavedStroke(editor.surfaces.unsaved)),
          }}
        />
      ) : (
        <Banner
          tone="warning"
          title={t('lowStorage.title')}
          message={t('lowStorage.message')}
          action={{ label: t('lowStorage.dismiss'), onPress: dismissWarning }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: TOOLBAR_INSET,
    alignSelf: 'center',
    width: '92%',
    maxWidth: 560,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
