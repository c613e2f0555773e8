import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { colors, radii, spacing, touchTargets } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ENTRY_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180 };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  // No native animation: iOS refuses to present anything while a modal is animating away.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim style={{ paddingTop: insets.top }}>
        <Backdrop aria-label="Close" onPress={onClose} />
        <Panel style={slideStyle} onAccessibilityEscape={onClose}>
          <GestureDetector gesture={dragGesture}>
            <TitleArea collapsable={false}>
              <Handle />
              <Text variant="heading" role="heading" numberOfLines={3}>
                {title}
              </Text>
            </TitleArea>
          </GestureDetector>
          <ScrollView
            bounces={false}
            contentContainerStyle={{
              gap: spacing.md,
              padding: spacing.md,
              paddingTop: 0,
              paddingBottom: insets.bottom + spacing.md,
            }}
          >
            {children}
          </ScrollView>
        </Panel>
      </Scrim>
    </Modal>
  );
}

const Scrim = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${colors.scrim};
`;

const Backdrop = styled(Touchable)`
  flex-grow: 1;
  min-height: ${touchTargets.standard}px;
`;

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${colors.card};
`;

const TitleArea = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.md}px 12px;
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  border-radius: ${radii.full}px;
  background-color: ${colors.hairline};
`;
