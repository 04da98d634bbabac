import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './bottom-sheet';
import type { Glyph } from './icon';
import { IconButton } from './icon-button';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { useSheet, type Sheet } from './use-sheet';

export interface MenuAction {
  title: string;
  glyph: Glyph;
  isDestructive?: boolean;
  isHidden?: boolean;
  /** Called after the sheet has closed. */
  onSelect: () => void;
}

interface MenuSheetProps {
  sheet: Sheet;
  title: string;
  actions: MenuAction[];
}

export function MenuSheet({ sheet, title, actions }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet sheet={sheet} title={title}>
      <ListGroup>
        {actions
          .filter(({ isHidden }) => !isHidden)
          .map((action) => (
            <ListRow
              key={action.title}
              title={action.title}
              glyph={action.glyph}
              isDestructive={action.isDestructive}
              onPress={() => sheet.close().then(() => action.onSelect())}
            />
          ))}
      </ListGroup>
    </BottomSheet>
  );
}

/** The header button that opens a screen's menu. */
export function MenuButton(props: Omit<MenuSheetProps, 'sheet'>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton label={t('common.moreActions')} glyph={EllipsisVertical} onPress={sheet.open} />
      <MenuSheet {...props} sheet={sheet} />
    </>
  );
}
