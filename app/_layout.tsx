import type { ReactElement } from 'react';

import { ClassBarLayout } from '@/components/classMode/ClassBar';
import { InkServices } from '@/components/ink/InkServices';
import { LockGate } from '@/components/lock/LockGate';
import { ProjectionServices } from '@/components/projection/ProjectionServices';
import { ShowControlsButton } from '@/components/projection/ShowControlsButton';
import { AppFrame } from '@/components/shell/AppFrame';
import { RenderErrorBoundary } from '@/components/shell/RecoveryScreen';
import { RouteStack } from '@/components/shell/RouteStack';
import { SyncServices } from '@/components/sync/SyncServices';
import { SystemServices } from '@/components/system/SystemServices';
import { ToolServices } from '@/components/tools/ToolServices';
import { MaintenanceServices } from '@/components/trash/MaintenanceServices';

export const ErrorBoundary = RenderErrorBoundary;

// Each screen has its own boundary, so that Settings and its backup stay reachable when one fails.
export const unstable_settings = { anchor: '(main)', screenErrorBoundary: RenderErrorBoundary };

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <LockGate>
        <RouteStack
          hasBackGesture={false}
          screenLayout={({ route, children }) => (
            <ClassBarLayout routeName={route.name}>{children}</ClassBarLayout>
          )}
        />
        <ShowControlsButton />
      </LockGate>
      <InkServices />
      <MaintenanceServices />
      <ProjectionServices />
      <SyncServices />
      <SystemServices />
      <ToolServices />
    </AppFrame>
  );
}
