import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ICON_PATHS, type IconName} from './iconPaths';
import {type Tone, useToneColor} from './tone';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  /** Only for an icon that says something no text beside it does. */
  label?: string;
}

function PlainIcon({
  name,
  tone = 'accent',
  size = 24,
  filled,
  label,
}: Props): ReactElement {
  const color = useToneColor(tone);
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill={filled ? color : 'none'}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export const Icon = memo(PlainIcon);
