import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { IMAGE_WIDTH_PX, type PlanImage } from '@/domain/report/plan-image';
import { ListGroup } from '@/ui/list-group';
import { QueryFallback } from '@/ui/query-fallback';
import { PlanSvg } from '../plan/plan-svg';

interface ImagePreviewProps {
  planQuery: UseQueryResult<PlanImage>;
  expectsImagery: boolean;
  /** Receives the view that is captured as the PNG. */
  svgRef: Ref<Svg>;
}

/** The width that is shown until the first layout. */
const INITIAL_WIDTH = 350;

/**
 * On iOS, `toDataURL` draws a view at its own size, whatever size is requested. The view therefore
 * has the size of the PNG, and a transform reduces it to the width of the screen.
 */
export function ImagePreview({
  planQuery,
  expectsImagery,
  svgRef,
}: ImagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const [previewWidth, setPreviewWidth] = useState(INITIAL_WIDTH);
  const plan = planQuery.data;
  if (!plan) {
    return <QueryFallback query={planQuery} />;
  }
  const aspectRatio = plan.width / plan.height;
  const width = Math.ceil(IMAGE_WIDTH_PX / PixelRatio.get());
  return (
    <ListGroup
      title={t('export.imagePreview')}
      footnote={expectsImagery && !plan.hasImagery ? t('export.noImagery') : undefined}
    >
      <View
        accessible
        role="img"
        aria-label={t('plan.title')}
        onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
        style={{ aspectRatio }}
      >
        <View
          style={[
            styles.image,
            { width, height: width / aspectRatio, transform: [{ scale: previewWidth / width }] },
          ]}
        >
          <PlanSvg ref={svgRef} plan={plan} />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute', transformOrigin: 'top left' } });
