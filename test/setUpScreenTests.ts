import 'expo-router/testing-library';

import { useFeedbackStore } from '@/components/ui/feedback';
import { i18n } from '@/core/i18n';

beforeEach(async () => {
  jest.useRealTimers();
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  await i18n.changeLanguage('en');
});
