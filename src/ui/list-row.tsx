import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { LIGHT_COLORS, SPACING, TONES } from './tokens';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  description?: string;
  /** Shown on a tinted tile. */
  glyph?: Glyph;
  /** Shown in the position of `glyph`, such as a `NumberBadge` or a thumbnail. */
  leading?: ReactNode;
  /** Shown below the description, such as a `Badge`. */
  children?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  description,
  glyph,
  leading,
  children,
  isDestructive,
}: RowContentProps): ReactElement {
  const { color, tint } = isDestructive ? TONES.danger : TONES.neutral;
  return (
    <>
      {leading}
      {glyph && (
        <Column padding="sm" radius="input" background={tint}>
          <Icon glyph={glyph} color={color} size={20} />
        </Column>
      )}
      <Column isFlexible style={styles.texts}>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'} isNumeric>
          {title}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
        {Boolean(children) && (
          <Row canWrap gap="xs">
            {children}
          </Row>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** A separate control or value at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  isSelected?: boolean;
}

export function ListRow({ onPress, trailing, isSelected, ...content }: ListRowProps): ReactElement {
  return (
    <Row gap="none" background={isSelected ? 'infoTint' : undefined}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          onPress={onPress}
          style={[styles.row, styles.flexible]}
        >
          <RowContent {...content} />
          {trailing === undefined && <Icon glyph={ChevronRight} color="info" size={20} />}
        </Touchable>
      ) : (
        <View accessible style={[styles.row, styles.flexible]}>
          <RowContent {...content} />
        </View>
      )}
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const CHOICE_GLYPHS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const { checked, unchecked } = CHOICE_GLYPHS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked && role === 'radio' && { backgroundColor: colors.infoTint }]}
    >
      <RowContent {...content} />
      <Icon glyph={isChecked ? checked : unchecked} color={isChecked ? 'info' : 'controlBorder'} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={isChecked}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          thumbColor={LIGHT_COLORS.surface}
          trackColor={{ false: colors.controlBorder, true: colors.info }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  flexible: { flex: 1 },
  texts: { gap: 2 },
  trailing: { paddingRight: SPACING.md },
});
