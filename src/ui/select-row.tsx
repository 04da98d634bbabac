import type { ReactElement } from 'react';
import { BottomSheet } from './bottom-sheet';
import type { Glyph } from './icon';
import { ListGroup } from './list-group';
import { ChoiceRow, ListRow } from './list-row';
import type { Option } from './option';
import { useSheet, type Sheet } from './use-sheet';

interface SelectProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  sheet,
  title,
  options,
  value,
  onChange,
}: SelectProps<Value> & { sheet: Sheet }): ReactElement {
  return (
    <BottomSheet sheet={sheet} title={title}>
      <ListGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              void sheet.close();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

/** A row that shows the selected option and opens an `OptionSheet`. */
export function SelectRow<Value extends string | number>({
  glyph,
  ...selectProps
}: SelectProps<Value> & { glyph?: Glyph }): ReactElement {
  const sheet = useSheet();
  const selectedOption = selectProps.options.find((option) => option.value === selectProps.value);
  return (
    <>
      <ListRow
        glyph={glyph}
        title={selectProps.title}
        description={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet sheet={sheet} {...selectProps} />
    </>
  );
}
