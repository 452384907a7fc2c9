import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, runAction } from '@/components/ui';
import { useServices } from '@/core/services';
import { isWebUrl } from '@/domains/units/forms';
import type { Material } from '@/domains/units/schema';
import { palettes } from '@/tokens';

import { TitleCard } from './TitleCard';
import { LoadingCover, StateFrame } from './viewerStates';
import { getScrollFraction, useViewState, useViewStatePublisher } from './viewStateStore';

interface LinkViewProps {
  material: Material;
  url: string;
}

export function LinkPane({ material, url }: LinkViewProps): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const { viewers, device } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const publishViewState = useViewStatePublisher(material.id);

  if (status === 'failed') {
    return (
      <StateFrame>
        <EmptyState
          icon={IconWifiOff}
          accent="slate"
          title={t('link.offlineTitle')}
          message={t('link.offlineMessage')}
          action={{ label: t('common:action.retry'), onPress: () => setStatus('loading') }}
          secondaryAction={{
            label: t('link.openInBrowser'),
            onPress: () => runAction(() => device.openUrl(url)),
          }}
        />
      </StateFrame>
    );
  }
  return (
    <View style={styles.page}>
      <viewers.WebPageView
        url={url}
        label={material.title}
        isUrlAllowed={isWebUrl}
        onLoad={(loadedUrl) => {
          setStatus((current) => (current === 'loading' ? 'loaded' : current));
          publishViewState({ url: loadedUrl });
        }}
        onScroll={(metrics) => publishViewState({ scrollFraction: getScrollFraction(metrics) })}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && <LoadingCover />}
    </View>
  );
}

/** A second web view, which follows the teacher's address and scrolling. */
export function LinkPageView({ material, url }: LinkViewProps): ReactElement {
  const { viewers } = useServices();
  const { url: currentUrl = url, scrollFraction } = useViewState(material.id);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (failedUrl === currentUrl) return <TitleCard material={material} />;
  return (
    <View style={styles.page}>
      <viewers.WebPageView
        url={currentUrl}
        label={material.title}
        isUrlAllowed={isWebUrl}
        scrollFraction={scrollFraction}
        onError={() => setFailedUrl(currentUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: palettes.light.surface } });
