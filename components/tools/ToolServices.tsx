import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, runAction, showToast, Text, usePreference, useWindowLayout } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { i18n } from '@/core/i18n';
import { useServices } from '@/core/services';
import { useKeepAwake } from '@/core/useKeepAwake';
import { playAlarm, subscribeToDeadline } from '@/domains/timer/alarm';
import { CHIME_DURATION_MS } from '@/domains/timer/chime';
import { getDeadlineMs, timerPreference } from '@/domains/timer/timer';
import { restoreChallengeRun, useChallengeStore } from '@/domains/tools/challengeRun';
import {
  selectLiveZone,
  stopNoiseSession,
  suspendNoiseSession,
  useNoiseStore,
} from '@/domains/tools/noiseSession';
import { palettes, radii, spacing } from '@/tokens';

import { hasFullJar } from './jar/useJarReset';
import { zoneGradients } from './toolColors';

/** Covers writing the sound file and starting the player. */
const PLAYBACK_MARGIN_MS = 1000;

function ListeningIndicator(): ReactElement {
  const { t } = useTranslation('tools');
  const { top, right } = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const zone = useNoiseStore(selectLiveZone);
  const isFull = useLiveQuery(
    hasFullJar,
    useNoiseStore((state) => state.groupId),
  );
  const StatusIcon = zone ? IconMicrophone : IconMicrophoneOff;
  return (
    <View style={[styles.indicatorArea, { top, right: right + spacing.sm }]}>
      <Row
        testID="listening-indicator"
        gap="xs"
        style={[styles.indicator, { backgroundColor: zoneGradients[zone ?? 'off'][0] }]}
      >
        <StatusIcon size={12} strokeWidth={2.5} color={palettes.light.onPrimary} />
        <Text variant="caption" color="onPrimary" allowFontScaling={false}>
          {t(zone ? 'noise.listening' : 'noise.zone.paused')}
          {isFull && isTablet && ` · ${t('jar.full')}`}
        </Text>
      </Row>
    </View>
  );
}

/** Always mounted: the timer's alarm, the result of a challenge and the microphone indicator. */
export function ToolServices(): ReactElement | null {
  const services = useServices();
  const hasSession = useNoiseStore((state) => state.status !== 'off');
  const [timer] = usePreference(timerPreference);
  // A sleeping device neither listens nor chimes.
  useKeepAwake(hasSession || getDeadlineMs(timer) !== null);

  useEffect(
    () =>
      subscribeToDeadline(services, () => {
        // The chime must not count as noise, and iOS plays nothing while the microphone is open.
        suspendNoiseSession(CHIME_DURATION_MS + PLAYBACK_MARGIN_MS);
        showToast({ message: i18n.t('timer:finished') });
        runAction(() => playAlarm(services));
      }),
    [services],
  );

  useEffect(
    () =>
      useChallengeStore.subscribe(({ run }, previous) => {
        if (!run || run === previous.run || run.outcome === 'running') return;
        services.haptics.play(run.outcome === 'won' ? 'success' : 'warning');
        showToast({ message: i18n.t(`tools:challenge.toast.${run.outcome}`) });
      }),
    [services],
  );

  useEffect(() => {
    runAction(() => restoreChallengeRun(services));
    return stopNoiseSession;
  }, [services]);

  return hasSession ? <ListeningIndicator /> : null;
}

const styles = StyleSheet.create({
  indicatorArea: {
    position: 'absolute',
    pointerEvents: 'none',
  },
  indicator: {
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
