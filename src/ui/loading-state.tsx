import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column aria-live="polite" align="center" justify="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.info} />
      <Text color="textSecondary" isCentered>
        {message ?? t('common.loading')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: SPACING.xl } });
