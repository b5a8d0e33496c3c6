import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { iconSize, radius, shadow, space } from '@shiftworth/theme';
import { Text, Touchable, useColors } from '../ui';

// Five labels share the width, so they grow little, as in the system's own tab bars.
const MAX_LABEL_SCALE = 1.15;

// VoiceOver has no tab trait, and would not announce a tab as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const colors = useColors();
  // Screens read this height to scroll clear of the bar.
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.dock,
        { paddingBottom: Math.max(insets.bottom, space.md) },
      ]}
    >
      <View style={[styles.skirt, { backgroundColor: colors.page }]} />
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.marker,
                  focused && { backgroundColor: colors.accentTint },
                ]}
              >
                {tabBarIcon?.({
                  focused,
                  color: colors.accent,
                  size: iconSize.md,
                })}
              </View>
              <Text
                variant="tiny"
                color={focused ? 'accent' : 'muted'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                numberOfLines={1}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.lg,
  },
  // Hides what has scrolled past the bar.
  skirt: {
    position: 'absolute',
    top: radius.card,
    left: 0,
    right: 0,
    bottom: 0,
  },
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card + space.xxs,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadow.floating,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  marker: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
