import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMaterial, openMaterial } from '@/components/materials/materialActions';
import { MaterialIcon } from '@/components/materials/MaterialIcon';
import { useMaterialMenu } from '@/components/materials/useMaterialMenu';
import type { MenuItems } from '@/components/ui';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase, useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { listPageIds } from '@/domains/notebooks/queries';
import { useAttachmentState } from '@/domains/sync/hooks';
import { reorderMaterial } from '@/domains/units/repository';
import type { Material } from '@/domains/units/schema';

import { ItemCard } from './ItemCard';
import { createMoveItems } from './moveItems';

interface MaterialCardProps {
  material: Material;
  isReadOnly: boolean;
  moveItems: MenuItems;
  dragHandle: ReactNode;
}

function MaterialCard({
  material,
  isReadOnly,
  moveItems,
  dragHandle,
}: MaterialCardProps): ReactElement {
  const services = useServices();
  const { t } = useTranslation('units');
  const isWaiting = useAttachmentState(material.filePath) === 'waiting';
  const notebookPageCount = useLiveQuery(listPageIds, material.notebookId ?? '').length;
  const description = joinDetails(
    describeMaterial(services, material),
    notebookPageCount > 0 && t('pageCount', { count: notebookPageCount }),
  );
  const menu = useMaterialMenu(material, { isReadOnly, extraItems: moveItems });
  return (
    <>
      <ItemCard
        title={material.title}
        subtitle={isWaiting ? t('viewer.waitingTitle') : description}
        leading={<MaterialIcon kind={material.kind} size={44} />}
        onPress={() => openMaterial(material)}
        menuItems={menu.items}
        dragHandle={dragHandle}
      />
      {menu.sheet}
    </>
  );
}

interface MaterialListProps {
  materials: Material[];
  isReadOnly: boolean;
}

export function MaterialList({ materials, isReadOnly }: MaterialListProps): ReactElement {
  const database = useDatabase();
  return (
    <ReorderableList
      items={materials}
      isReadOnly={isReadOnly}
      getLabel={({ title }) => title}
      onMove={(material, toIndex) => reorderMaterial(database, material, toIndex)}
      renderItem={(material, dragHandle, index) => (
        <MaterialCard
          material={material}
          isReadOnly={isReadOnly}
          dragHandle={dragHandle}
          moveItems={createMoveItems(index, materials.length, (toIndex) =>
            reorderMaterial(database, material, toIndex),
          )}
        />
      )}
    />
  );
}
