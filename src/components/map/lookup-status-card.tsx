import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ParcelLookup } from '@/application/parcel/use-open-parcel';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { FloatingCard } from '@/ui/floating-card';

/** The progress or the failure of the latest parcel request. */
export function LookupStatusCard({ lookup }: { lookup: ParcelLookup }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const closeButton = (
    <IconButton label={t('common.close')} glyph={X} onPress={lookup.resetLookup} />
  );
  const { failure } = lookup;
  if (!failure) {
    return (
      <FloatingCard>
        <ListRow
          leading={<ActivityIndicator color={colors.info} />}
          title={t('map.findingParcel')}
          trailing={closeButton}
        />
      </FloatingCard>
    );
  }

  const { error, request } = failure;
  const isQuotaExceeded = hasErrorCode(error, 'quota-exceeded');
  return (
    <FloatingCard>
      <View role="alert" aria-live="polite">
        <ListRow
          leading={<Icon glyph={CircleAlert} color="warning" />}
          title={translateError(t, error)}
          description={hasErrorCode(error, 'parcel-not-found') ? t('map.noParcelHint') : undefined}
          trailing={closeButton}
        />
      </View>
      {error instanceof AppError && error.isRetryable && (
        <View style={styles.action}>
          <Button label={t('common.tryAgain')} onPress={() => lookup.requestParcel(request)} />
        </View>
      )}
      {(isQuotaExceeded || hasErrorCode(error, 'guest-limit-reached')) && (
        <View style={styles.action}>
          <Button
            label={t(isQuotaExceeded ? 'map.getUnlimitedViews' : 'signIn.title')}
            onPress={() => lookup.unlockAndRetry(failure)}
          />
        </View>
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ action: { padding: SPACING.md, paddingTop: 0 } });
