import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native-actions-sheet';
import { BottomSheet } from '@/ui/bottom-sheet';
import { LinkButton } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { Divider } from '@/ui/list-group';
import { ChoiceRow, ListRow } from '@/ui/list-row';
import type { Option } from '@/ui/option';
import { SPACING } from '@/ui/tokens';
import { useSheet } from '@/ui/use-sheet';

interface SelectionRowProps {
  title: string;
  glyph: Glyph;
  options: Option<string>[];
  /** Every other option is selected, including one that sync adds later. */
  excludedValues: string[];
  onChange: (excludedValues: string[]) => void;
}

/** A row that counts the selected options and opens their checklist. */
export function SelectionRow({
  title,
  glyph,
  options,
  excludedValues,
  onChange,
}: SelectionRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const excluded = new Set(excludedValues);
  const selectedCount = options.filter(({ value }) => !excluded.has(value)).length;
  const areAllSelected = selectedCount === options.length;
  const summary = t('export.selectedCount', { selected: selectedCount, total: options.length });

  function toggleOption(value: string): void {
    onChange(
      excluded.has(value)
        ? excludedValues.filter((other) => other !== value)
        : [...excludedValues, value],
    );
  }

  return (
    <>
      <ListRow glyph={glyph} title={title} description={summary} onPress={sheet.open} />
      <BottomSheet
        sheet={sheet}
        title={title}
        subtitle={summary}
        isScrollable={false}
        headerActions={
          <LinkButton
            label={t(areAllSelected ? 'export.selectNone' : 'export.selectAll')}
            onPress={() => onChange(areAllSelected ? options.map(({ value }) => value) : [])}
          />
        }
      >
        <FlatList
          data={options}
          keyExtractor={({ value }) => value}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ padding: SPACING.sm }}
          renderItem={({ item: { value, label, description } }) => (
            <ChoiceRow
              role="checkbox"
              title={label}
              description={description}
              isChecked={!excluded.has(value)}
              onPress={() => toggleOption(value)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
