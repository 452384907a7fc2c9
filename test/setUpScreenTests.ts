import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

import { useFeedbackStore } from '@/components/ui/feedback';
import { i18n } from '@/core/i18n';
import { useDisplayStore } from '@/core/projectionMode';

// The default of one second makes `findBy` and `waitFor` depend on the machine's load.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.useRealTimers();
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  useDisplayStore.setState(useDisplayStore.getInitialState());
  await i18n.changeLanguage('en');
});
