import Braces from 'lucide-react-native/icons/braces';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import MapGlyph from 'lucide-react-native/icons/map';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  EXPORT_FORMAT_IDS,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@/domain/export/export-format';
import { ChoiceTile } from '@/ui/choice-tile';
import { Icon, type Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const FORMAT_GLYPHS: Record<ExportFormat, Glyph> = {
  plan: MapGlyph,
  pdf: FileText,
  png: Image,
  schedule: Sigma,
  dxf: DraftingCompass,
  shapefile: Layers,
  kml: Earth,
  geojson: Braces,
  csv: Table,
};

/** In points at the default text size. Larger text gives one tile to a row. */
const MIN_TILE_WIDTH = 132;

interface FormatTileProps {
  format: ExportFormat;
  isChecked: boolean;
  isLocked: boolean;
  onPress: () => void;
}

function FormatTile({ format, isChecked, isLocked, onPress }: FormatTileProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name } = EXPORT_FORMATS[format];
  const description = t(`export.formats.${format}`);
  const isDocument = format === 'plan' || format === 'pdf' || format === 'schedule';
  return (
    <ChoiceTile
      role="radio"
      isChecked={isChecked}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1) }]}
    >
      <Row canWrap>
        <Icon
          glyph={isLocked ? Lock : FORMAT_GLYPHS[format]}
          color={isChecked ? 'info' : 'textSecondary'}
          size={20}
        />
        <Text variant="strong" color={isChecked ? 'info' : 'text'}>
          {isDocument ? t(`export.documents.${format}`) : name}
        </Text>
        {isLocked && (
          <Text variant="label" color="info">
            {t('common.pro')}
          </Text>
        )}
      </Row>
      <Text variant="secondary">{isDocument ? `${name} · ${description}` : description}</Text>
    </ChoiceTile>
  );
}

interface FormatPickerProps {
  value: ExportFormat;
  isDxfLocked: boolean;
  onSelect: (format: ExportFormat) => void;
}

export function FormatPicker({ value, isDxfLocked, onSelect }: FormatPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" style={styles.heading}>
        {t('export.format')}
      </Text>
      <Row role="radiogroup" aria-label={t('export.format')} canWrap align="stretch">
        {EXPORT_FORMAT_IDS.map((format) => (
          <FormatTile
            key={format}
            format={format}
            isChecked={format === value}
            isLocked={format === 'dxf' && isDxfLocked}
            onPress={() => onSelect(format)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  tile: {
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
