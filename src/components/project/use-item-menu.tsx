import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuAction } from '@/ui/menu-sheet';
import { useSheet } from '@/ui/use-sheet';
import type { DeletionTarget } from './use-deletion-prompt';

export interface ItemMenuTarget extends DeletionTarget {
  /** True for a parcel or a drawing, which can have a name and a lot. */
  isShape?: boolean;
}

interface ItemMenu {
  openItemMenu: (target: ItemMenuTarget) => void;
  /** Render this once in the screen. */
  itemMenuSheet: ReactElement;
}

export function useItemMenu(onDelete: (target: DeletionTarget) => void): ItemMenu {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [target, setTarget] = useState<ItemMenuTarget | null>(null);

  function listActions(item: ItemMenuTarget): MenuAction[] {
    return [
      {
        title: t('itemLabel.title'),
        glyph: Pencil,
        isHidden: !item.isShape,
        onSelect: () => router.navigate({ pathname: '/item-label', params: { itemId: item.id } }),
      },
      {
        title: t('common.delete'),
        glyph: Trash2,
        isDestructive: true,
        onSelect: () => onDelete(item),
      },
    ];
  }

  return {
    openItemMenu: (nextTarget) => {
      setTarget(nextTarget);
      sheet.open();
    },
    itemMenuSheet: (
      <MenuSheet
        sheet={sheet}
        title={target?.name ?? ''}
        actions={target ? listActions(target) : []}
      />
    ),
  };
}
