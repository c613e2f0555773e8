// The page under every screen, and its scrolling body.

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colors, spacing } from '../../theme/tokens';

/** The bottom padding clears both the raised centre button and the system navigation bar. */
const SCROLL_CONTENT_STYLE = { flexGrow: 1, padding: spacing.md, paddingBottom: spacing.xxl + spacing.md };

/** Props for a virtualised list that is a screen's body. */
export const LIST_PROPS = {
  contentContainerStyle: SCROLL_CONTENT_STYLE,
  keyboardShouldPersistTaps: 'handled',
  initialNumToRender: 8,
  windowSize: 5,
  onEndReachedThreshold: 1,
} as const;

export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return <Page style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>{children}</Page>;
}

export function ScrollBody({
  children,
  stickyIndex,
}: PropsWithChildren<{ stickyIndex?: number }>): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[SCROLL_CONTENT_STYLE, { gap: spacing.md }]}
      stickyHeaderIndices={stickyIndex === undefined ? undefined : [stickyIndex]}
    >
      {children}
    </ScrollView>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${colors.page};
`;
