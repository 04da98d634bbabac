import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import { useBoundaryInspection } from '@/application/field/use-boundary-inspection';
import { formatCorners } from '@/domain/geodesy/format-coordinate';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Divider } from '@/ui/list-group';
import { SPACING } from '@/ui/tokens';
import { CornerProgress } from '../field/corner-progress';
import { CornerRecordRow, FormerCornerRecords } from '../field/corner-record-row';
import { ConversionAccuracyNotice } from './conversion-accuracy-notice';
import { CoordinateSystemControl } from './coordinate-system-control';
import { CornerRow } from './corner-row';
import { MajorCornersToggle } from './major-corners-toggle';
import { getNavigatorHref } from './navigator-href';
import { NumberedList } from './numbered-list';
import type { ShapeTabProps } from './shape-tab-props';
import { useCopyText } from './use-copy-text';

export function CornersTab(props: ShapeTabProps): ReactElement {
  const { shape, onNavigate, isInSheet } = props;
  const { boundary, grid } = shape;
  const { t } = useTranslation();
  const { coordDisplay } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const copyText = useCopyText();
  const { recordsByCorner } = useBoundaryInspection(shape);
  const [isMajorOnly, setIsMajorOnly] = useState(false);
  const majorCorners = boundary.corners.filter(({ isMajor }) => isMajor);
  const corners = isMajorOnly ? majorCorners : boundary.corners;

  function copyCorners(): void {
    copyText({
      text: formatCorners(corners, coordDisplay, boundary.epsgCode),
      successMessage: t('shape.cornersCopied', { count: corners.length }),
    });
  }

  const header = (
    <View>
      <Column gap="sm" style={styles.controls}>
        <Row canWrap>
          {grid && (
            <View style={styles.systemPicker}>
              <CoordinateSystemControl
                value={coordDisplay}
                onChange={(system) => updatePreferences({ coordDisplay: system })}
              />
            </View>
          )}
          {majorCorners.length < boundary.corners.length && (
            <MajorCornersToggle
              majorCount={majorCorners.length}
              totalCount={boundary.corners.length}
              isChecked={isMajorOnly}
              onChange={setIsMajorOnly}
            />
          )}
          <Button variant="secondary" isFlexible label={t('shape.copyAll')} onPress={copyCorners} />
        </Row>
        <ConversionAccuracyNotice grid={grid} />
        <CornerProgress
          shape={shape}
          onNavigate={(cornerNumber) => onNavigate(getNavigatorHref(shape, cornerNumber))}
        />
      </Column>
      <FormerCornerRecords shape={shape} onNavigate={onNavigate} />
      <Divider />
    </View>
  );

  return (
    <NumberedList
      boundary={boundary}
      listItems={(ring) => ring.corners.filter(({ isMajor }) => isMajor || !isMajorOnly)}
      getKey={({ number }) => String(number)}
      header={header}
      isInSheet={isInSheet}
      renderRow={(corner) => {
        const record = recordsByCorner.get(corner.number);
        return (
          <>
            <CornerRow {...props} corner={corner} />
            {record && <CornerRecordRow shape={shape} record={record} onNavigate={onNavigate} />}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  systemPicker: { flexGrow: 3 },
});
