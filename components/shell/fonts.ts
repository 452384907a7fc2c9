import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { loadAsync } from 'expo-font';

// scripts/buildFonts.mts writes these.
import PlusJakartaSans_500Medium from '@/assets/generated/PlusJakartaSans_500Medium.ttf';
import PlusJakartaSans_600SemiBold from '@/assets/generated/PlusJakartaSans_600SemiBold.ttf';
import PlusJakartaSans_700Bold from '@/assets/generated/PlusJakartaSans_700Bold.ttf';
import PlusJakartaSans_800ExtraBold from '@/assets/generated/PlusJakartaSans_800ExtraBold.ttf';
import { fontFamilies } from '@/tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.medium]: PlusJakartaSans_500Medium,
    [fontFamilies.semibold]: PlusJakartaSans_600SemiBold,
    [fontFamilies.bold]: PlusJakartaSans_700Bold,
    [fontFamilies.extrabold]: PlusJakartaSans_800ExtraBold,
    [fontFamilies.mono]: JetBrainsMono_500Medium,
    [fontFamilies.monoBold]: JetBrainsMono_700Bold,
  });
}
