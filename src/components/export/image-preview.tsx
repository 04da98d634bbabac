import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Plan } from '@/domain/plan/plan';
import { ErrorState } from '@/ui/error-state';
import { ListGroup } from '@/ui/list-group';
import { LoadingState } from '@/ui/loading-state';
import { PlanSvg } from '../plan/plan-svg';

interface ImagePreviewProps {
  planQuery: UseQueryResult<Plan>;
  /** Receives the view that is captured as the PNG. */
  svgRef: Ref<Svg>;
}

export function ImagePreview({ planQuery, svgRef }: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = planQuery;
  if (!plan) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  const hasImagery = plan.elements.some((element) => element.type === 'image');
  return (
    <ListGroup
      title={t('export.imagePreview')}
      footnote={hasImagery ? undefined : t('export.noImagery')}
    >
      <View
        accessible
        role="img"
        aria-label={t('plan.title')}
        style={{ aspectRatio: plan.width / plan.height }}
      >
        <View style={StyleSheet.absoluteFill}>
          <PlanSvg ref={svgRef} plan={plan} />
        </View>
      </View>
    </ListGroup>
  );
}
