import { usePathname } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/ui/badge';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Icon } from '@/ui/icon';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { useSheet } from '@/ui/use-sheet';
import { AccountMenuSection } from '../account/account-menu-section';
import { NetworkMenuSection } from '../core/network-menu-section';
import { FieldMenuSection } from '../field/field-menu-section';
import { MapMenuSection } from '../map/map-menu-section';
import { ProjectMenuSection } from '../project/project-menu-section';

/** Opens the test logins and the fakes' scenarios from the left edge, or from Sign-in's header. */
export function DevMenu(): ReactElement {
  const sheet = useSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSigningIn = usePathname() === '/sign-in';
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        hitSlop={SPACING.sm}
        onPress={sheet.open}
        style={
          isSigningIn
            ? [styles.headerBadge, { top: insets.top }]
            : [styles.handle, { backgroundColor: colors.warningTint }]
        }
      >
        {isSigningIn ? (
          <Badge tone="warning" label="Test logins" />
        ) : (
          <Icon glyph={Wrench} color="warning" size={14} />
        )}
      </Pressable>
      <BottomSheet sheet={sheet} title="Developer menu">
        <AccountMenuSection sheet={sheet} />
        <MapMenuSection sheet={sheet} />
        <FieldMenuSection sheet={sheet} />
        <ProjectMenuSection sheet={sheet} />
        {Platform.OS === 'web' && <NetworkMenuSection sheet={sheet} />}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  headerBadge: { position: 'absolute', right: SPACING.md, paddingVertical: 16 },
  handle: {
    position: 'absolute',
    left: 0,
    top: '30%',
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderTopRightRadius: RADII.input,
    borderBottomRightRadius: RADII.input,
  },
});
