import type { ReactElement, Ref } from 'react';
import Svg, { G, Image, Path, Text } from 'react-native-svg';
import { PLAN_GROUP_ATTRIBUTES, type Plan, type PlanElement } from '@/domain/plan/plan';
import { getFontStyle } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';

function PlanSvgElement({ element }: { element: PlanElement }): ReactElement {
  const { language } = useTheme();
  switch (element.type) {
    case 'path':
      return <Path {...element.attributes} />;
    case 'image':
      return <Image {...element.attributes} preserveAspectRatio="none" />;
    case 'text': {
      const { fontWeight, ...attributes } = element.attributes;
      const { fontFamily } = getFontStyle(fontWeight, language);
      return (
        <Text {...attributes} {...(fontFamily ? { fontFamily } : { fontWeight })}>
          {element.text}
        </Text>
      );
    }
  }
}

/** Scales `plan` to fill its parent. */
export function PlanSvg({ plan, ref }: { plan: Plan; ref?: Ref<Svg> }): ReactElement {
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${plan.width} ${plan.height}`}>
      <G {...PLAN_GROUP_ATTRIBUTES}>
        {plan.elements.map((element, index) => (
          <PlanSvgElement key={index} element={element} />
        ))}
      </G>
    </Svg>
  );
}
