import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDiscardWalk,
  useSaveWalk,
  useUpdateWalk,
  type WalkEntry,
} from '@/application/field/use-walk';
import type { SaveTarget } from '@/application/project/use-save-target';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import { isDrawingClosed } from '@/domain/drawing/measure-drawing';
import { LIMITS } from '@/domain/limits';
import { drawingSchema } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormTextField } from '@/ui/form-text-field';
import { ListGroup } from '@/ui/list-group';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { PlanView } from '../plan/plan-view';
import { SaveTargetLabel } from '../shell/save-target-label';
import { useLeaveGuard } from '../shell/use-leave-guard';
import { WalkTotals } from './walk-totals';

const detailsSchema = drawingSchema.pick({ name: true, closed: true });

interface WalkReviewProps {
  entry: WalkEntry;
  target: SaveTarget;
  onResume: () => void;
}

export function WalkReview({ entry, target, onResume }: WalkReviewProps): ReactElement {
  const { id, projectId, draft: walk } = entry;
  const { t } = useTranslation();
  const updateWalk = useUpdateWalk(projectId);
  const { mutate: discardWalk, isSuccess: isDiscarded } = useDiscardWalk(id);
  const { mutate: saveWalk, data: drawing, isPending } = useSaveWalk(id, target);
  const discardSheet = useSheet();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name: walk.name, closed: walk.closed },
  });
  const { field: closed } = useController({ control, name: 'closed' });
  const { points } = walk;
  const measurement = useDrawingMeasurement({ points, closed: closed.value });

  // The details are stored with the walk, so leaving the screen loses nothing.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateWalk((storedWalk) => ({ ...storedWalk, ...values })),
      }),
    [subscribe, updateWalk],
  );

  // The back button and gesture return to the walk, as the header's button does.
  useLeaveGuard(!drawing && !isDiscarded, onResume);

  useEffect(() => {
    if (drawing) {
      showToast('success', t('walk.saved'));
      router.replace({ pathname: '/drawing', params: { itemId: drawing.id } });
    } else if (isDiscarded) {
      closeScreen();
    }
  }, [drawing, isDiscarded, t]);

  return (
    <Screen
      title={t('walk.reviewTitle')}
      onBack={onResume}
      footer={
        <>
          <SaveTargetLabel target={target} />
          <Button
            isLarge
            label={t('walk.save')}
            isBusy={isPending}
            onPress={handleSubmit((details) => saveWalk({ ...details, points }))}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        invalidMessage={t('common.maxLength', { limit: LIMITS.projectNameLength })}
        returnKeyType="done"
      />
      <WalkTotals points={points} measurement={measurement} />
      {measurement.hasCrossingSides && (
        <Notice tone="warning" message={t('walk.sidesCrossMessage')} />
      )}
      <PlanView
        drawings={[{ points, closed: closed.value }]}
        errorSides={measurement.crossingSides}
        hasCornerLabels
      />
      <ListGroup>
        {isDrawingClosed({ points, closed: true }) && (
          <SwitchRow
            title={t('walk.closeShape')}
            isChecked={closed.value}
            onChange={closed.onChange}
          />
        )}
        <ListRow
          title={t('walk.discard')}
          glyph={Trash}
          isDestructive
          onPress={discardSheet.open}
        />
      </ListGroup>
      <ConfirmSheet
        sheet={discardSheet}
        title={t('walk.discard')}
        message={t('walk.discardMessage')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={discardWalk}
      />
    </Screen>
  );
}
