import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { NumberedList } from './numbered-list';
import type { ShapeTabProps } from './shape-tab-props';
import { SideRow } from './side-row';

export function SidesTab(props: ShapeTabProps): ReactElement {
  const { t } = useTranslation();
  const { sides, epsgCode } = props.shape.boundary;
  return (
    <NumberedList
      items={sides}
      isInSheet={props.isInSheet}
      header={
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {t(epsgCode === null ? 'shape.trueBearings' : 'shape.gridBearings')}
        </Text>
      }
      renderRow={(side) => <SideRow {...props} side={side} />}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
