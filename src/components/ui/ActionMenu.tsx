import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ConfirmPrompt } from './ConfirmPrompt';
import { ListRow, RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface ActionMenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  href?: string;
  /** Runs when the item is pressed or, with `confirmation`, when it is confirmed. */
  onPress?(): void;
  confirmation?: { title: string; message: string; confirmLabel: string };
  /** Replaces the menu when the item is pressed, such as with a form. */
  content?: ReactNode;
}

interface ActionMenuProps {
  title: string;
  items: ActionMenuItem[];
  onClose(): void;
}

/** An open sheet of actions. A second step replaces its content, since iOS shows one modal at a time. */
export function ActionMenu({ title, items, onClose }: ActionMenuProps): ReactNode {
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openItem = items.find(({ label }) => label === openLabel);

  function runItem(item: ActionMenuItem): void {
    onClose();
    item.onPress?.();
  }

  function pressItem(item: ActionMenuItem): void {
    if (item.confirmation ?? item.content) setOpenLabel(item.label);
    else runItem(item);
  }

  return (
    <Sheet isOpen title={openItem?.confirmation?.title ?? openLabel ?? title} onClose={onClose}>
      {!openItem && (
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item.label}
              label={item.label}
              icon={item.icon}
              isDestructive={item.isDestructive}
              href={item.href}
              onPress={() => pressItem(item)}
            />
          ))}
        </RowGroup>
      )}
      {openItem?.content}
      {openItem?.confirmation && (
        <ConfirmPrompt
          {...openItem.confirmation}
          isDestructive={openItem.isDestructive ?? false}
          onConfirm={() => runItem(openItem)}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
