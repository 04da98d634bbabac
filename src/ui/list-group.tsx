import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An uppercase heading over a card of rows. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="secondary" color="textHint" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
