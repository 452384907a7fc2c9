import { router } from 'expo-router';

import type { ToolName } from '@/domains/tools/toolNames';

export function openTool(name: ToolName, groupId: string | null): void {
  router.push({ pathname: '/tool/[name]', params: groupId ? { name, groupId } : { name } });
}
