import Navigation2 from 'lucide-react-native/icons/navigation-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  computeReliefFrame,
  INITIAL_RELIEF_CAMERA,
  rotateReliefCamera,
} from '@/domain/land/relief-frame';
import type { ReliefModel } from '@/domain/land/relief-model';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADII, SPACING } from '@/ui/tokens';
import { ReliefCanvas } from './relief-canvas';

const MIN_HEIGHT = 140;
const ROTATION_DEG_PER_POINT = 0.5;
const BUTTON_ROTATION_DEG = 45;
/** The sheet's own pan activates after 5 points and would cancel a gesture that activates later. */
const PAN_ACTIVATION_DISTANCE = 0;

interface ReliefSceneProps {
  model: ReliefModel;
  /** Read by screen readers. */
  description: string;
}

export function ReliefScene({ model, description }: ReliefSceneProps): ReactElement {
  const { t } = useTranslation();
  const [camera, setCamera] = useState(INITIAL_RELIEF_CAMERA);
  const [size, setSize] = useState({ width: 0, height: 0 });

  function rotateCamera(headingChangeDeg: number, pitchChangeDeg?: number): void {
    setCamera((current) => rotateReliefCamera(current, headingChangeDeg, pitchChangeDeg));
  }

  const panGesture = Gesture.Pan()
    .withTestId('relief-pan')
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onChange(({ changeX, changeY }) =>
      rotateCamera(changeX * ROTATION_DEG_PER_POINT, changeY * ROTATION_DEG_PER_POINT),
    );

  return (
    <Column background="surfaceSunken" style={styles.scene}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <ReliefCanvas frame={computeReliefFrame(model, camera, size)} size={size} />
        </View>
      </GestureDetector>
      <Row aria-hidden gap="xs" style={styles.compass}>
        <View style={{ transform: [{ rotate: `${-camera.headingDeg}deg` }] }}>
          <Icon glyph={Navigation2} color="textSecondary" size={16} />
        </View>
        <Text variant="secondaryStrong" color="textSecondary">
          {t('relief.north')}
        </Text>
      </Row>
      <View style={styles.leftButton}>
        <IconButton
          label={t('relief.rotateLeft')}
          glyph={RotateCcw}
          onPress={() => rotateCamera(BUTTON_ROTATION_DEG)}
        />
      </View>
      <View style={styles.rightButton}>
        <IconButton
          label={t('relief.rotateRight')}
          glyph={RotateCw}
          onPress={() => rotateCamera(-BUTTON_ROTATION_DEG)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: MIN_HEIGHT, overflow: 'hidden', borderRadius: RADII.button },
  compass: { position: 'absolute', top: SPACING.sm, left: SPACING.md, pointerEvents: 'none' },
  leftButton: { position: 'absolute', bottom: 0, left: 0 },
  rightButton: { position: 'absolute', right: 0, bottom: 0 },
});
