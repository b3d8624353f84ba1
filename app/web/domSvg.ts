// Stands in for react-native-svg, whose shapes take the same props as a
// browser's own, but wrap each in a touchable class that we don't use.
export default 'svg';
export const Circle = 'circle';
export const Defs = 'defs';
export const G = 'g';
export const Line = 'line';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const Stop = 'stop';
export const Text = 'text';
export const TSpan = 'tspan';
