export { ToolsScreen as default } from '@/components/tools/dashboard/ToolsScreen';
