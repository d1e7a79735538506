import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  selected?: boolean;
  /** Runs after the menu has closed, so it may open another sheet or a picker. */
  onPress(): void;
}

interface MenuSheetProps {
  visible: boolean;
  title: string;
  items: MenuItem[];
  onClose(): void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const chosenItemRef = useRef<MenuItem | null>(null);

  function runChosenItem() {
    const item = chosenItemRef.current;
    chosenItemRef.current = null;
    item?.onPress();
  }

  return (
    <Sheet {...sheetProps} layout="flush" onDismissed={runChosenItem}>
      {items.map(item => (
        <ListRow
          key={item.label}
          role={item.selected === undefined ? 'button' : 'radio'}
          aria-checked={item.selected}
          label={item.label}
          description={item.description}
          icon={item.icon}
          tone={item.destructive ? 'danger' : 'primary'}
          disabled={item.disabled}
          trailing={item.selected ? <Icon icon={Check} tone="accent" /> : null}
          onPress={() => {
            chosenItemRef.current = item;
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
