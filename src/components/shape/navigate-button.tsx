import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/ui/button';
import { getNavigatorHref } from './navigator-href';
import type { ShapeTabProps } from './shape-tab-props';

interface NavigateButtonProps extends ShapeTabProps {
  variant?: ButtonProps['variant'];
}

/** Opens the Corner Navigator, at the highlighted corner if there is one. */
export function NavigateButton({
  shape,
  highlight,
  onNavigate,
  variant,
}: NavigateButtonProps): ReactElement {
  const { t } = useTranslation();
  const cornerNumber = highlight?.kind === 'corner' ? highlight.number : undefined;
  return (
    <Button
      variant={variant}
      isFlexible
      glyph={Navigation}
      label={t('shape.navigateToCorner')}
      onPress={() => onNavigate(getNavigatorHref(shape, cornerNumber))}
    />
  );
}
