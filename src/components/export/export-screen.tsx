import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { usePreferences } from '@/application/core/use-preferences';
import {
  applyChoice,
  chooseEverything,
  type ContentChoice,
} from '@/application/export/content-choice';
import {
  createDefaultExportOptions,
  type ExportOptions,
} from '@/application/export/export-options';
import type { ExportSubject } from '@/application/export/export-subject';
import { useExportSubject } from '@/application/export/use-export-subject';
import { useExport } from '@/application/export/use-export';
import { usePlanImage } from '@/application/export/use-plan-image';
import { usePreparerName } from '@/application/plan/use-preparer-name';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export/export-format';
import { hasShapes } from '@/domain/shape/load-shapes';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { QueryRoute } from '../shell/query-route';
import { ContentSelector } from './content-selector';
import { FormatOptions } from './format-options';
import { FormatPicker } from './format-picker';
import { ImagePreview } from './image-preview';
import { NoShapesState } from './no-shapes-state';
import { TaskFooter } from './task-footer';

function ExportForm({ subject }: { subject: ExportSubject }): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const canExportDxf = useCanUseFeature('dxf-export');
  const requireFeature = useRequireFeature();
  const exportTask = useExport();
  const preparedBy = usePreparerName();
  const [editedOptions, setOptions] = useState(
    createDefaultExportOptions(preferences.coordDisplay),
  );
  const [choice, setChoice] = useState(() => chooseEverything(subject));
  const svgRef = useRef<Svg>(null);

  const options = { preparedBy, ...editedOptions };
  const { format, hasImagery } = options;
  const isReport = format === 'pdf';
  const selection = applyChoice(subject, choice);
  const hasPreview = format === 'png' && hasShapes(selection);
  const planQuery = usePlanImage(selection, { isEnabled: hasPreview, hasImagery });

  function changeOptions(changes: Partial<ExportOptions>): void {
    exportTask.cancel();
    setOptions((current) => ({ ...current, ...changes }));
  }

  function changeChoice(nextChoice: ContentChoice): void {
    // Other items may not fit at the chosen scale.
    changeOptions({ scaleDenominator: undefined });
    setChoice(nextChoice);
  }

  async function requireFormat(requiredFormat: ExportFormat): Promise<boolean> {
    return requiredFormat === 'dxf' ? requireFeature('dxf-export') : true;
  }

  async function selectFormat(nextFormat: ExportFormat): Promise<void> {
    if (await requireFormat(nextFormat)) {
      changeOptions({ format: nextFormat });
    }
  }

  async function exportSelection(): Promise<void> {
    // The plan can lapse while the screen is open.
    if (await requireFormat(format)) {
      exportTask.start({ ...options, subject: selection, imageView: svgRef.current });
    }
  }

  const footer = (
    <>
      {!hasShapes(selection) && <Notice message={t('export.nothingSelected')} />}
      <TaskFooter task={exportTask} progressLabel={t('export.progress')}>
        <Button
          glyph={Share}
          label={t('export.start', { format: EXPORT_FORMATS[format].name })}
          isDisabled={!hasShapes(selection) || (hasPreview && !planQuery.data)}
          onPress={exportSelection}
        />
      </TaskFooter>
    </>
  );

  return (
    <Screen
      title={t('export.title')}
      subtitle={subject.title}
      headerActions={<GuideButton article="exporting" />}
      footer={footer}
    >
      <FormatPicker value={format} isDxfLocked={!canExportDxf} onSelect={selectFormat} />
      {hasPreview && (
        <ImagePreview planQuery={planQuery} expectsImagery={hasImagery} svgRef={svgRef} />
      )}
      <FormatOptions selection={selection} options={options} onChange={changeOptions} />
      <ContentSelector
        title={t('export.contents')}
        subject={subject}
        choice={choice}
        onChange={changeChoice}
        offersNotes={isReport}
        maxPhotoCount={isReport ? Infinity : 0}
      />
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
