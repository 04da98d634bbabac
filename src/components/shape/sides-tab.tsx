import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoundaryRing } from '@/domain/geometry/boundary';
import { joinSides, listRingMajorSides, type MajorSide } from '@/domain/geometry/major-sides';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { NumberedList } from './numbered-list';
import type { ShapeTabProps } from './shape-tab-props';
import { formatSideNumbers, SideRow } from './side-row';

interface SideEntry {
  side: MajorSide;
  /** True for an individual side below its expanded major side. */
  isNested: boolean;
}

/** The major sides, each of which expands to its individual sides. */
export function SidesTab(props: ShapeTabProps): ReactElement {
  const { t } = useTranslation();
  const { boundary } = props.shape;
  const [expandedNumbers, setExpandedNumbers] = useState<number[]>([]);

  function listEntries(ring: BoundaryRing): SideEntry[] {
    return listRingMajorSides(ring).flatMap((majorSide) => {
      const nestedSides = expandedNumbers.includes(majorSide.number) ? majorSide.sides : [];
      return [
        { side: majorSide, isNested: false },
        ...nestedSides.map((side) => ({ side: joinSides([side]), isNested: true })),
      ];
    });
  }

  function renderExpandButton(side: MajorSide): ReactElement {
    const isExpanded = expandedNumbers.includes(side.number);
    const otherNumbers = expandedNumbers.filter((number) => number !== side.number);
    return (
      <IconButton
        label={t('shape.expandSide', { side: formatSideNumbers(side) })}
        glyph={isExpanded ? ChevronUp : ChevronDown}
        isRepeatable
        onPress={() =>
          setExpandedNumbers(isExpanded ? otherNumbers : [...otherNumbers, side.number])
        }
      />
    );
  }

  return (
    <NumberedList
      boundary={boundary}
      listItems={listEntries}
      getKey={({ side, isNested }) => `${side.number}/${isNested}`}
      isInSheet={props.isInSheet}
      footer={
        <Text variant="secondary" style={styles.note}>
          {t(boundary.epsgCode === null ? 'shape.trueBearings' : 'shape.gridBearings')}
        </Text>
      }
      renderRow={({ side, isNested }) => (
        <View style={isNested && styles.nested}>
          <SideRow {...props} side={side}>
            {side.sides.length > 1 && renderExpandButton(side)}
          </SideRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  nested: { paddingLeft: SPACING.xl },
});
