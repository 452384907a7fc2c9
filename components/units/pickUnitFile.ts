import type { Href } from 'expo-router';

import type { Services } from '@/core/services';

/** Opens the picker and then the import screen. Senders give unit files arbitrary MIME types. */
export async function pickUnitFile(
  { documentPicker }: Services,
  navigate: (href: Href) => void,
  groupId: string | undefined,
): Promise<void> {
  const [file] = await documentPicker.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: false });
  if (file) navigate({ pathname: '/import/unit', params: { uri: file.uri, groupId } });
}
