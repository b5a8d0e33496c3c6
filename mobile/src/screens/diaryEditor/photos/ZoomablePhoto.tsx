import { Image, StyleSheet, View } from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Attachment } from '@shiftworth/records';
import { useAttachmentUri } from '../../../hooks/useAttachmentUri';
import { Loading, Notice } from '../../../ui';

const MAX_ZOOM = 5;
const SWIPE_DISTANCE = 60;

interface Props {
  photo: Attachment;
  label: string;
  onSwipe(step: number): void;
}

/** A pinch zooms. A drag moves a zoomed photo, and otherwise turns to its neighbour. */
export function ZoomablePhoto({ photo, label, onSwipe }: Props) {
  const { t } = useTranslation();
  const uri = useAttachmentUri(photo);
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function move(factor: number, byX: number, byY: number) {
    'worklet';
    const { x, y } = view.get();
    const zoom = clamp(view.get().zoom * factor, 1, MAX_ZOOM);
    const roomX = (frame.get().width * (zoom - 1)) / 2;
    const roomY = (frame.get().height * (zoom - 1)) / 2;
    view.set({
      zoom,
      x: clamp(x + byX, -roomX, roomX),
      y: clamp(y + byY, -roomY, roomY),
    });
  }

  const pinch = Gesture.Pinch().onChange(event =>
    move(event.scaleChange, 0, 0),
  );
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => move(1, event.changeX, event.changeY))
    .onEnd(({ translationX }, finished) => {
      if (
        finished &&
        view.get().zoom === 1 &&
        Math.abs(translationX) > SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const zoomed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        {uri === undefined && <Loading />}
        {uri === null && (
          <Notice
            glyph={ImageOff}
            title={t(
              photo.remoteKey ? 'diary.photos.inCloud' : 'diary.photos.missing',
            )}
          />
        )}
        {uri && (
          <Animated.View style={[styles.fill, zoomed]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  fill: { flex: 1 },
});
