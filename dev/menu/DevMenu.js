import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/AppText';
import { Touchable } from '../../src/components/Touchable';
import { useOverlay } from '../../src/hooks/useOverlay';
import { useServiceContext } from '../../src/hooks/useServices';
import { createDevActions } from './createDevActions';
import { DevMenuSheet } from './DevMenuSheet';

/** A badge at the top of the screen that opens the menu. Browser tests run the same actions through `globalThis.formline`. */
export function DevMenu({ environment }) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { top } = useSafeAreaInsets();
  const { showSheet } = useOverlay();
  const runAction = useMemo(
    () => createDevActions({ environment, context, queryClient }),
    [environment, context, queryClient],
  );

  useEffect(() => {
    globalThis.formline = { runAction, context };
  }, [runAction, context]);

  if (!environment.getSettings().isMenuVisible) return null;
  return (
    <Touchable
      aria-label="Developer menu"
      hitSlop={8}
      style={[styles.badge, { top }]}
      onPress={() => showSheet(DevMenuSheet, { environment, runAction })}
    >
      <AppText variant="overline" color="#0A1628">
        Dev
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: '#FFC24B',
  },
});
