import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, spacing } from '../../theme/tokens';

// Room under the focused input for its error or its row of suggestions.
const FOCUS_CLEARANCE = 80;

interface FormBodyProps extends PropsWithChildren {
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling fields over a footer that rides on the keyboard. */
export function FormBody({ footer, scrollRef, children }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: footerHeight, onLayout } = useLayoutSize();
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FOCUS_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ gap: spacing.md + spacing.xs, padding: spacing.md }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={onLayout} style={{ paddingBottom: insets.bottom + spacing.sm }}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const Footer = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.md}px;
  border-top-width: 1px;
  border-color: ${colors.hairline};
  background-color: ${colors.card};
`;
