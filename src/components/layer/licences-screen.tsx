import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { useMapLayers } from '@/application/layer/use-map-layers';
import { pointParamsSchema } from '@/application/map/map-link';
import { joinParts } from '@/domain/report/table';
import { listMapCredits } from '@/domain/tiles/layer-attribution';
import { LICENCE_URLS } from '@/domain/licences';
import {
  listCreditGroups,
  type CreditGroup,
  type LocatedCredit,
} from '@/domain/tiles/list-credit-groups';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Divider, ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

function CreditRow({ credit }: { credit: LocatedCredit }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => linking.openUrl(url) });
  const licence = credit.licence ?? t('licences.ownTerms');
  const licenceUrl = credit.licenceUrl ?? LICENCE_URLS[licence];
  return (
    <ListRow
      title={credit.name}
      description={joinParts([credit.countryName, licence])}
      trailing={
        licenceUrl && (
          <IconButton label={licence} glyph={ExternalLink} onPress={() => openUrl(licenceUrl)} />
        )
      }
    >
      {credit.notice !== undefined && (
        <Text variant="metadata" style={styles.flexible}>
          {credit.notice}
        </Text>
      )}
    </ListRow>
  );
}

function CreditSection({ group }: { group: CreditGroup }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, isExpanded && { backgroundColor: colors.surfaceSunken }]}
      >
        <Text variant="strong" style={styles.flexible}>
          {group.title}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="info" size={20} />
      </Touchable>
      {isExpanded && group.footnote !== undefined && (
        <Text variant="secondary" style={styles.footnote}>
          {group.footnote}
        </Text>
      )}
      {isExpanded &&
        group.credits.map((credit) => (
          <View key={credit.name}>
            <Divider />
            <CreditRow credit={credit} />
          </View>
        ))}
    </View>
  );
}

/** With `lat` and `lon` parameters, the sources of the map at that point are listed first. */
export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { visibleLayers } = useMapLayers();
  const { data: mapCenter } = pointParamsSchema.safeParse(useLocalSearchParams());
  return (
    <Screen title={t('licences.title')}>
      <Notice message={t('common.disclaimer')} />
      {mapCenter && (
        <ListGroup title={t('licences.onThisMap')}>
          {listMapCredits(mapCenter, visibleLayers, clock.now()).map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('licences.allSources')}>
        {listCreditGroups(t, clock.now()).map((group) => (
          <CreditSection key={group.title} group={group} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    padding: SPACING.md,
  },
  flexible: { flex: 1 },
  footnote: { padding: SPACING.md },
});
