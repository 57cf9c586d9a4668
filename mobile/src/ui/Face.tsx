import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as thumbs from '@dicebear/thumbs';
import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from './Text';

const looks: StyleOptions<thumbs.Options> = {
  scale: 80,
  eyes: ['variant2W12', 'variant4W12', 'variant5W12', 'variant6W12'],
  mouth: ['variant1', 'variant2'],
  faceOffsetX: [-6, 6],
  faceOffsetY: [-4, 4],
  faceRotation: [-8, 8],
  backgroundColor: ['3b3870', '27485c', '2c4d45', '57404f', '544a35'],
  shapeColor: ['c9c5fb', 'b5e2f7', 'b4e8cd', 'f5c9d6', 'f6dfae'],
};

/** A generated face. The same name always gives the same one. */
export const Face = memo(function Face({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  // In a browser every face shares one document, and a mask on a hidden screen would blank the rest.
  const maskId = `mask${useId().replace(/\W/g, '')}`;
  const xml = createAvatar(thumbs, { seed: name, ...looks })
    .toString()
    .replace(/<metadata.*<\/metadata>/s, '')
    .replaceAll('viewboxMask', maskId);
  return (
    <View aria-hidden className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
});

export function PracticeMark({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-accent-foreground"
        style={{ fontSize: size * 0.48, lineHeight: size * 0.6 }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
