import type {ReactElement} from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import {useColors} from '../../stylesheets/theme';

export function Shimmer({children}: {children: ReactElement}): ReactElement {
  const colors = useColors();
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.panel}
      highlightColor={colors.page}>
      {children}
    </SkeletonPlaceholder>
  );
}
