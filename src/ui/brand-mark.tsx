import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { BRAND_MARK_SVG } from './brand-mark-svg';
import { BRAND_COLORS } from './tokens';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: BRAND_COLORS.background,
      }}
    >
      <SvgXml xml={BRAND_MARK_SVG} width={size} height={size} />
    </View>
  );
}
