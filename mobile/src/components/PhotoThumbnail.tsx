import { Image, StyleSheet, View } from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { Attachment } from '@shiftworth/records';
import { radius } from '@shiftworth/theme';
import { useAttachmentUri } from '../hooks/useAttachmentUri';
import { Icon, useColors } from '../ui';

/** A square as wide as its parent. */
export function PhotoThumbnail({ photo }: { photo: Attachment }) {
  const colors = useColors();
  const uri = useAttachmentUri(photo);
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: colors.fill }]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Icon glyph={ImageOff} color="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
