import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { usePreferences } from '@/application/core/use-preferences';
import {
  createDefaultExportOptions,
  selectItems,
  type ExportOptions,
} from '@/application/export/export-options';
import type { ExportSubject } from '@/application/export/export-subject';
import { useExportSubject } from '@/application/export/use-export-subject';
import { useExport } from '@/application/export/use-export';
import { usePlanImage } from '@/application/export/use-plan-image';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export/export-format';
import { hasShapes } from '@/domain/export/load-shapes';
import { createReportContext } from '@/domain/report/report';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { GuideButton } from '../guide/guide-button';
import { ExportContents } from './export-contents';
import { NoShapesState } from './no-shapes-state';
import { QueryRoute } from '../shell/query-route';
import { FormatPicker } from './format-picker';
import { ImagePreview } from './image-preview';

function ExportForm({ subject }: { subject: ExportSubject }): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const canExportDxf = useCanUseFeature('dxf-export');
  const requireFeature = useRequireFeature();
  const exportTask = useExport();
  const [options, setOptions] = useState(createDefaultExportOptions(preferences.coordDisplay));
  const svgRef = useRef<Svg>(null);

  const { format, coordinateSystem, hasDecimalComma } = options;
  const selection = selectItems(subject, options);
  const hasPreview = format === 'png' && hasShapes(selection);
  const planQuery = usePlanImage(selection, hasPreview);

  function changeOptions(changes: Partial<ExportOptions>): void {
    exportTask.cancel();
    setOptions((current) => ({ ...current, ...changes }));
  }

  async function requireFormat(requiredFormat: ExportFormat): Promise<boolean> {
    return requiredFormat !== 'dxf' || requireFeature('dxf-export');
  }

  async function selectFormat(nextFormat: ExportFormat): Promise<void> {
    if (await requireFormat(nextFormat)) {
      changeOptions({ format: nextFormat });
    }
  }

  async function exportSelection(): Promise<void> {
    // The plan can lapse while the screen is open.
    if (await requireFormat(format)) {
      const context = createReportContext({ ...preferences, coordDisplay: coordinateSystem }, t);
      exportTask.start({
        format,
        subject: selection,
        context,
        hasDecimalComma,
        imageView: svgRef.current,
      });
    }
  }

  const progressFooter = (
    <>
      <Text variant="secondaryStrong">{t('export.progress')}</Text>
      <ProgressBar label={t('export.progress')} fraction={exportTask.progressFraction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={exportTask.cancel} />
    </>
  );
  const actionFooter = (
    <>
      {exportTask.error !== null && (
        <Notice tone="danger" message={translateError(t, exportTask.error)} />
      )}
      {!hasShapes(selection) && <Notice message={t('export.nothingSelected')} />}
      <Button
        glyph={Share}
        label={t('export.start', { format: EXPORT_FORMATS[format].name })}
        isDisabled={!hasShapes(selection) || (hasPreview && !planQuery.data)}
        onPress={exportSelection}
      />
    </>
  );

  return (
    <Screen
      title={t('export.title')}
      subtitle={subject.title}
      headerActions={<GuideButton article="exporting" />}
      footer={exportTask.isRunning ? progressFooter : actionFooter}
    >
      <FormatPicker value={format} isDxfLocked={!canExportDxf} onSelect={selectFormat} />
      {hasPreview && <ImagePreview planQuery={planQuery} svgRef={svgRef} />}
      <ExportContents subject={subject} options={options} onChange={changeOptions} />
    </Screen>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useExportSubject(useLocalSearchParams());
  return (
    <QueryRoute
      query={query}
      title={t('export.title')}
      renderScreen={(subject) =>
        hasShapes(subject) ? (
          <ExportForm subject={subject} />
        ) : (
          <Screen title={t('export.title')} subtitle={subject.title}>
            <NoShapesState />
          </Screen>
        )
      }
    />
  );
}
