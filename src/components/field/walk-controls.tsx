import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CornerMarker } from '@/application/field/use-mark-corner';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { SIZES } from '@/ui/tokens';
import { FieldIconButton } from './field-icon-button';

interface WalkControlsProps {
  marker: CornerMarker;
  canUndo: boolean;
  onUndo: () => void;
  onMark: () => void;
}

/** Undo and "Mark corner", which the progress of the 5 s average replaces. */
export function WalkControls({ marker, canUndo, onUndo, onMark }: WalkControlsProps): ReactElement {
  const { t } = useTranslation();
  if (marker.isMarking) {
    return (
      <Column gap="sm" justify="center" style={{ minHeight: SIZES.fieldButton }}>
        <Text variant="readout" isCentered aria-live="polite">
          {t('walk.marking')}
        </Text>
        <ProgressBar label={t('walk.mark')} fraction={marker.progress} />
      </Column>
    );
  }
  return (
    <Row>
      <FieldIconButton
        label={t('common.undo')}
        glyph={Undo2}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button isLarge isFlexible label={t('walk.mark')} glyph={MapPinPlus} onPress={onMark} />
    </Row>
  );
}
