import 'expo-router/testing-library';

import { useFeedbackStore } from '@/components/ui/feedback';
import { i18n } from '@/core/i18n';
import { useDisplayStore } from '@/core/projectionMode';

beforeEach(async () => {
  jest.useRealTimers();
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  useDisplayStore.setState(useDisplayStore.getInitialState());
  await i18n.changeLanguage('en');
});
