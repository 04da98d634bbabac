import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import { useLandData } from '@/application/land/use-land-data';
import { computeBoundary } from '@/domain/geometry/boundary';
import { UNAVAILABLE, type Terrain } from '@/domain/land/land-data';
import { createReliefModel } from '@/domain/land/relief-model';
import type { Parcel } from '@/domain/parcel/parcel';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { LandDataStatus } from './land-data-status';
import { ReliefScene } from './relief-scene';

function TerrainView({ parcel, terrain }: { parcel: Parcel; terrain: Terrain }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const model = createReliefModel(terrain.grid, computeBoundary(parcel));
  return (
    <Column gap="sm" style={styles.container}>
      <ReliefScene
        model={model}
        description={t('relief.description', {
          lowest: formatLength(terrain.minElevationM, 0),
          highest: formatLength(terrain.maxElevationM, 0),
        })}
      />
      <Row canWrap justify="space-between">
        <Text variant="secondaryStrong">
          {t('relief.exaggeration', { factor: model.verticalExaggeration })}
        </Text>
        <Text variant="secondary">{t('relief.hint')}</Text>
      </Row>
    </Column>
  );
}

/** The 3D tab. It grows to fill its parent. */
export function ReliefView({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const state = useLandData(parcel);
  const terrain = state.landData?.terrain ?? UNAVAILABLE;
  if (terrain === UNAVAILABLE) {
    return <LandDataStatus state={state} failureMessage={t('relief.unavailable')} />;
  }
  return <TerrainView parcel={parcel} terrain={terrain} />;
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
