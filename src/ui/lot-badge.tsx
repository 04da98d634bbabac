import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLotColor, type Lot } from '@/domain/project/lots';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

/** The border keeps a pale colour visible on the light theme, and a dark one on the dark theme. */
export function LotSwatch({
  lot,
  size = 14,
}: {
  lot: Pick<Lot, 'colorIndex'>;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: getLotColor(lot),
      }}
    />
  );
}

export function LotBadge({ lot }: { lot: Lot }): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <LotSwatch lot={lot} />
      <Text variant="metadata" color="textSecondary" numberOfLines={1} canShrink>
        {lot.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
