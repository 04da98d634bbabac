import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { formatCorner } from '@/domain/geodesy/format-coordinate';
import type { Corner } from '@/domain/geometry/boundary';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { NumberBadge } from '@/ui/number-badge';
import { getNavigatorHref } from './navigator-href';
import type { ShapeTabProps } from './shape-tab-props';
import { useCopyText } from './use-copy-text';

interface CornerRowProps extends ShapeTabProps {
  corner: Corner;
}

export function CornerRow({
  corner,
  shape,
  highlight,
  onHighlight,
  onNavigate,
}: CornerRowProps): ReactElement {
  const { t } = useTranslation();
  const { coordDisplay } = usePreferences();
  const formatters = useFormatters();
  const copyText = useCopyText();
  const { number } = corner;
  const isSelected = highlight?.kind === 'corner' && highlight.number === number;
  const text = formatCorner(corner, coordDisplay, shape.boundary.epsgCode);
  const accuracyM = shape.drawing?.points[number - 1]?.accuracyM;
  const details = [
    corner.name,
    accuracyM !== undefined && formatAccuracy(accuracyM, formatters),
  ].filter(Boolean);
  return (
    <ListRow
      leading={<NumberBadge value={number} isSelected={isSelected} />}
      title={text}
      description={details.length > 0 ? details.join(' · ') : undefined}
      isSelected={isSelected}
      onPress={() => onHighlight(isSelected ? null : { kind: 'corner', number })}
      trailing={
        <Row gap="none">
          {isSelected && (
            <IconButton
              label={t('shape.navigateToCornerNumber', { number })}
              glyph={Navigation}
              variant="outlined"
              onPress={() => onNavigate(getNavigatorHref(shape, number))}
            />
          )}
          <IconButton
            label={t('shape.copyCorner', { number })}
            glyph={Copy}
            onPress={() => copyText({ text, successMessage: t('common.copied') })}
          />
        </Row>
      }
    />
  );
}
