import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDots from '@tabler/icons-react-native/IconDots';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { spacing } from '@/tokens';

import { runAction } from './feedback';
import type { Icon } from './icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { runAfterDismissal } from './overlayStore';
import { Popover, type PopoverProps } from './Popover';
import { Column } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: Icon;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  /** Runs after the menu has closed. An error that it throws is shown. */
  onPress: () => unknown;
}

/** Falsy entries are left out, so that `condition && item` can be listed. */
export type MenuItems = readonly (MenuItem | false | null | undefined)[];

interface MenuAnchor {
  anchorRef: RefObject<ViewInstance | null>;
  isOpen: boolean;
  openMenu: () => void;
  closeMenu: () => void;
}

/** State for a `Menu` or `Popover` that a custom control opens. */
export function useMenuAnchor(): MenuAnchor {
  const anchorRef = useRef<ViewInstance>(null);
  const [isOpen, setIsOpen] = useState(false);
  return { anchorRef, isOpen, openMenu: () => setIsOpen(true), closeMenu: () => setIsOpen(false) };
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const color = item.isDestructive ? 'error' : 'textPrimary';
  function selectItem(): void {
    onClose();
    runAfterDismissal(() => runAction(item.onPress));
  }
  return (
    <Touchable
      role="menuitem"
      accessibilityState={{ selected: item.isSelected }}
      disabled={item.disabled}
      onPress={selectItem}
      style={styles.item}
    >
      {item.icon && <item.icon size={20} color={colors[color]} />}
      <Column fill>
        <Text variant={item.isSelected ? 'bodyStrong' : 'body'} color={color}>
          {item.label}
        </Text>
        {!!item.description && (
          <Text variant="secondary" color="textSecondary">
            {item.description}
          </Text>
        )}
      </Column>
      {item.isSelected && <IconCheck size={20} color={colors.primaryText} />}
    </Touchable>
  );
}

export function Menu({
  items,
  ...props
}: Omit<PopoverProps, 'children'> & { items: MenuItems }): ReactElement {
  return (
    <Popover width={290} {...props}>
      <View role="menu" style={styles.list}>
        {items.map(
          (item, index) => item && <MenuRow key={index} item={item} onClose={props.onClose} />,
        )}
      </View>
    </Popover>
  );
}

interface MenuButtonProps extends Omit<IconButtonProps, 'icon' | 'onPress'> {
  items: MenuItems;
  /** Heading of the menu on phones; `label` by default. */
  title?: string;
  icon?: Icon;
}

export function MenuButton({
  items,
  title,
  icon = IconDots,
  ...props
}: MenuButtonProps): ReactElement {
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  return (
    <>
      <IconButton ref={anchorRef} icon={icon} onPress={openMenu} {...props} />
      {isOpen && (
        <Menu
          title={title ?? props.label}
          items={items}
          anchorRef={anchorRef}
          onClose={closeMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
