import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaveTarget } from '@/application/project/use-save-target';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Names the project above a screen's Save button. Empty while the user has yet to choose one. */
export function SaveTargetLabel({ target }: { target: SaveTarget }): ReactElement | null {
  const { t } = useTranslation();
  if (target.projectName === undefined) {
    return null;
  }
  return (
    <Row gap="xs" justify="center">
      <Icon glyph={Folder} color="textSecondary" size={16} />
      <Text variant="secondaryStrong" color="textSecondary" numberOfLines={1} canShrink>
        {t('saveTarget.label', { name: target.projectName })}
      </Text>
    </Row>
  );
}
