import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Boundary, Side } from '@/domain/geometry/boundary';
import { findNext, findPrevious } from '@/domain/navigation/corner-selection';
import { listMainSides } from '@/domain/split/list-main-sides';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { OptionSheet } from '@/ui/select-row';
import { Text } from '@/ui/text';
import { useSheet } from '@/ui/use-sheet';

interface SidePickerProps {
  boundary: Boundary;
  side: Side;
  onChange: (side: Side) => void;
}

/** The arrows step through every side, and the sheet jumps to a main one. */
export function SidePicker({ boundary, side, onChange }: SidePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const sheet = useSheet();
  const { sides } = boundary;
  const getSideLabel = ({ from, to }: Side): string =>
    t('boundaryLine.side', { from: from.number, to: to.number });

  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textSecondary">
        {t('split.side')}
      </Text>
      <Row>
        <IconButton
          isRepeatable
          variant="outlined"
          label={t('boundaryLine.previous')}
          glyph={ChevronLeft}
          onPress={() => onChange(findPrevious(sides, side.number))}
        />
        <Button isFlexible variant="secondary" label={getSideLabel(side)} onPress={sheet.open} />
        <IconButton
          isRepeatable
          variant="outlined"
          label={t('boundaryLine.next')}
          glyph={ChevronRight}
          onPress={() => onChange(findNext(sides, side.number))}
        />
      </Row>
      <OptionSheet
        sheet={sheet}
        title={t('split.side')}
        options={listMainSides(boundary).map((mainSide) => ({
          value: mainSide.number,
          label: getSideLabel(mainSide),
          description: formatLength(mainSide.lengthM),
        }))}
        value={side.number}
        onChange={(sideNumber) => onChange(sides[sideNumber - 1])}
      />
    </Column>
  );
}
