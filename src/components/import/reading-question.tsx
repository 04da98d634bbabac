import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGridPoint, formatLatLon } from '@/domain/geodesy/format-coordinate';
import type { FileReading } from '@/domain/import/imported-shape';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ChoiceRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';

interface ReadingQuestionProps {
  readings: FileReading[];
  selectedIndex: number | null;
  onSelect: (readingIndex: number) => void;
}

function formatFirstPoint({ shapes: [{ points, grids }] }: FileReading): string {
  const [point] = points;
  return 'lat' in point ? formatLatLon(point) : formatGridPoint(point, grids[0].epsgCode);
}

/** Asks which reading of an ambiguous point list is right, by showing the first point of each. */
export function ReadingQuestion({
  readings,
  selectedIndex,
  onSelect,
}: ReadingQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Notice
        tone={selectedIndex === null ? 'warning' : 'info'}
        title={t('import.questionTitle')}
        message={t('import.question')}
      />
      <ListGroup>
        {readings.map((reading, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={formatFirstPoint(reading)}
            isChecked={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
