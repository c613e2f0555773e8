import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useStore';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

/** Shows a banner above `children` for as long as writes keep failing. */
export function WriteFailureBanner({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const isFailing = useAppSelector((state) => state.storageStatus.isWriteFailing);
  return (
    <>
      {isFailing && (
        <View style={{ padding: spacing.sm, paddingTop: insets.top + spacing.sm }}>
          <Notice kind="error" message="Changes are not saved yet. Free some space and keep Ringbook open." />
        </View>
      )}
      <SafeAreaInsetsContext value={isFailing ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
