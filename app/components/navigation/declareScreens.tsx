import type {ComponentType} from 'react';
import {View} from 'react-native';
import {AfterFirstFrame} from '../generic/AfterFirstFrame';
import {pageStyles} from '../generic/PageFrame';
import {Skeleton} from '../generic/Skeleton';
import {lazyPart} from './lazyPart';
import type {
  DeclaredScreen,
  ScreenName,
  ScreenOptions,
  ScreenProps,
} from './screenTypes';

type ScreenModule<Name extends ScreenName> = {
  [Each in Name as `${Each}Screen`]: ComponentType<ScreenProps<Each>>;
};

const loadingPage = (
  <View style={[pageStyles.content, pageStyles.clipped]}>
    <Skeleton />
  </View>
);

/** `load` gives a module that exports `CartScreen` for `Cart`, and so on. */
export function declareScreens<Name extends ScreenName>(
  load: () => Promise<ScreenModule<NoInfer<Name>>>,
  screens: Record<Name, ScreenOptions>,
): DeclaredScreen[] {
  return (Object.keys(screens) as Name[]).map(name => {
    const Screen = lazyPart(
      async () =>
        Reflect.get(await load(), `${name}Screen`) as DeclaredScreen['Content'],
      loadingPage,
    );
    return {
      ...screens[name],
      name,
      // A tap is answered at once, however much the screen holds.
      Content: ({params}) => (
        <AfterFirstFrame placeholder={loadingPage}>
          <Screen params={params} />
        </AfterFirstFrame>
      ),
    };
  });
}
