import type {GearCategory} from '@dive/domain/models/gearSizes';
import {type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {G, Path, type PathProps} from 'react-native-svg';
import {photoUrl} from '../../services/photoUrl';
import {RADIUS} from '../../stylesheets/metrics';
import {useColors} from '../../stylesheets/theme';
import {DRAWINGS, type Paint} from './drawings';

interface Props {
  category: GearCategory;
  photoId?: string | null;
  size?: number;
}

function Drawing({category, size}: Props): ReactElement {
  const {drawingBlue, drawingCharcoal, white} = useColors();
  const paints: Record<Paint, PathProps> = {
    blue: {fill: drawingBlue},
    charcoal: {fill: drawingCharcoal},
    white: {fill: white},
    seam: {fill: 'none', stroke: white, strokeWidth: 1.2},
    hose: {fill: 'none', stroke: drawingCharcoal, strokeWidth: 3.5},
  };
  return (
    <Svg width={size} height={size} viewBox="0 0 90 90">
      {DRAWINGS[category].map(([paint, d, mirrored], index) => (
        <G key={index} strokeLinejoin="round">
          <Path d={d} {...paints[paint]} />
          {mirrored && (
            <Path d={d} {...paints[paint]} transform="matrix(-1 0 0 1 90 0)" />
          )}
        </G>
      ))}
    </Svg>
  );
}

/** The centre's photo, or the category's drawing when none can be shown. */
export function GearPicture({
  category,
  photoId,
  size = 90,
}: Props): ReactElement {
  const [failedId, setFailedId] = useState<string>();
  return (
    <View aria-hidden>
      {photoId && photoId !== failedId ? (
        <Image
          source={{uri: photoUrl(photoId, 'thumb')}}
          onError={() => setFailedId(photoId)}
          style={[styles.photo, {width: size, height: size}]}
        />
      ) : (
        <Drawing category={category} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({photo: {borderRadius: RADIUS}});
