import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type IconButtonProps, type MenuItems } from '@/components/ui';

interface DocumentMenuProps extends Pick<IconButtonProps, 'variant'> {
  title: string;
  /** Listed before Duplicate and Delete. */
  items?: MenuItems;
  onDuplicate: (copyTitle: string) => void;
  /** Undefined when the document cannot be deleted. */
  onDelete: (() => void) | undefined;
}

/** The options of a rubric or an exam. */
export function DocumentMenu({
  title,
  variant,
  items = [],
  onDuplicate,
  onDelete,
}: DocumentMenuProps): ReactElement {
  const { t } = useTranslation(['rubrics', 'common']);
  return (
    <MenuButton
      variant={variant}
      label={t('common:action.moreFor', { name: title })}
      title={title}
      items={[
        ...items,
        {
          label: t('common:action.duplicate'),
          icon: IconCopy,
          onPress: () => onDuplicate(t('copyTitle', { title })),
        },
        onDelete && {
          label: t('common:action.delete'),
          icon: IconTrash,
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
