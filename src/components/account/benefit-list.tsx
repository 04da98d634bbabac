import Download from 'lucide-react-native/icons/download';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAID_FEATURES, type PaidFeature } from '@/domain/billing/entitlement';
import type { Glyph } from '@/ui/icon';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

const FEATURE_GLYPHS: Record<PaidFeature, Glyph> = {
  'unlimited-views': LandPlot,
  'unlimited-projects': FolderOpen,
  'offline-maps': Download,
  'dxf-export': DraftingCompass,
  'public-links': Link,
};

export function BenefitList({
  requestedFeature,
}: {
  requestedFeature?: PaidFeature;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup footnote={t('paywall.footnote')}>
      {PAID_FEATURES.map((feature) => (
        <ListRow
          key={feature}
          glyph={FEATURE_GLYPHS[feature]}
          title={t(`paywall.benefits.${feature}.title`)}
          description={t(`paywall.benefits.${feature}.description`)}
          isSelected={feature === requestedFeature}
        />
      ))}
    </ListGroup>
  );
}
