import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pointTypeSchema, type PointType } from '@/domain/project/entities';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SIZES, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { POINT_GLYPHS } from '../shape/point-glyphs';

interface PointTypePickerProps {
  value: PointType;
  onChange: (pointType: PointType) => void;
}

export function PointTypePicker({ value, onChange }: PointTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row canWrap role="radiogroup" aria-label={t('point.typeLabel')} align="stretch">
      {pointTypeSchema.options.map((pointType) => {
        const isChecked = pointType === value;
        const color = isChecked ? 'info' : 'textSecondary';
        const label = t(`point.types.${pointType}`);
        return (
          <Touchable
            key={pointType}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(pointType)}
            style={[
              styles.tile,
              isChecked
                ? { backgroundColor: colors.infoTint, borderColor: colors.info }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon glyph={POINT_GLYPHS[pointType]} color={color} />
            <Text variant="secondaryStrong" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: SIZES.fieldButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
});
