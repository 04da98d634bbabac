import { useId, type ReactElement, type Ref } from 'react';
import Svg, { ClipPath, Defs, G, Image, Path, Rect, Text } from 'react-native-svg';
import { PLAN_GROUP_ATTRIBUTES, type Plan, type PlanElement } from '@/domain/plan/plan';
import { getFontStyle } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';

function PlanInset({ x, y, plan }: { x: number; y: number; plan: Plan }): ReactElement {
  const clipId = useId();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={plan.width} height={plan.height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{renderElements(plan)}</G>
    </G>
  );
}

function renderElements({ elements }: Plan): ReactElement[] {
  return elements.map((element, index) => <PlanSvgElement key={index} element={element} />);
}

function PlanSvgElement({ element }: { element: PlanElement }): ReactElement {
  const { language } = useTheme();
  switch (element.type) {
    case 'path':
      return <Path {...element.attributes} />;
    case 'image':
      return <Image {...element.attributes} preserveAspectRatio="none" />;
    case 'inset':
      return <PlanInset {...element.attributes} plan={element.plan} />;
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
      <G {...PLAN_GROUP_ATTRIBUTES}>{renderElements(plan)}</G>
    </Svg>
  );
}
