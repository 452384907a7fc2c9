import type { ComponentType } from 'react';

/** A Tabler icon, imported one by one: `@tabler/icons-react-native/IconHome`. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
