import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import type { MeasureDraftEditor } from '@/application/drawing/use-measure-draft';
import type { DrawingMeasurement } from '@/domain/drawing/measure-drawing';
import { hasSmallLoops, removeSmallLoops } from '@/domain/drawing/remove-small-loops';
import { LinkButton } from '@/ui/button';
import { MeasureReadouts } from '../drawing/measure-readouts';

interface DraftReadoutsProps {
  editor: MeasureDraftEditor;
  measurement: DrawingMeasurement;
}

/** Shows the area that closing the draft would give. */
function OpenDraftReadouts({ editor, measurement }: DraftReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { points } = editor.draft;
  const { areaM2, hasCrossingSides } = useDrawingMeasurement({ points, closed: true });
  return (
    <MeasureReadouts
      isClosed={false}
      lengthM={measurement.lengthM}
      areaM2={areaM2}
      areaDetail={t(hasCrossingSides ? 'measure.sidesCross' : 'measure.whenClosed')}
    />
  );
}

export function DraftReadouts(props: DraftReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, editDraft } = props.editor;
  const { lengthM, areaM2, hasCrossingSides } = props.measurement;
  if (!draft.closed) {
    return <OpenDraftReadouts {...props} />;
  }
  return (
    <MeasureReadouts isClosed lengthM={lengthM} areaM2={areaM2}>
      {hasCrossingSides && hasSmallLoops(draft) && (
        <LinkButton label={t('measure.removeLoops')} onPress={() => editDraft(removeSmallLoops)} />
      )}
    </MeasureReadouts>
  );
}
