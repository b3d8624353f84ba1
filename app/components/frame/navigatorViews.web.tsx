// React Navigation's own views bring headers and animations that a browser
// would not show, and lay a covered screen out afresh on each return to it.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {memo, type ReactElement, type ReactNode, useState} from 'react';
import type * as Native from './navigatorViews';

interface TabsProps {
  children: ReactNode;
  tabBar: (props: {state: object; navigation: object}) => ReactNode;
}

interface SceneProps {
  of: {render: () => ReactElement} | undefined;
  isTop: boolean;
}

/** page.css hides one that is not on top. */
const Scene = memo(({of, isTop}: SceneProps) => (
  <div className="scene" aria-hidden={!isTop}>
    {of?.render()}
  </div>
));

function StackView(props: {children: ReactNode}): ReactElement {
  const {state, descriptors, render} = useNavigationBuilder(StackRouter, props);
  return render(
    <div className="scenes">
      {state.routes.map(({key}, index) => (
        <Scene key={key} isTop={index === state.index} of={descriptors[key]} />
      ))}
    </div>,
  );
}

function TabsView({tabBar, ...props}: TabsProps): ReactElement {
  const {state, descriptors, navigation, render} = useNavigationBuilder(
    TabRouter,
    props,
  );
  const top = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([top]);
  if (!visited.includes(top)) {
    setVisited([...visited, top]);
  }
  return render(
    <>
      <div className="scenes">
        {state.routes
          .filter(({key}) => visited.includes(key))
          .map(({key}) => (
            <Scene key={key} isTop={key === top} of={descriptors[key]} />
          ))}
      </div>
      {tabBar({state, navigation})}
    </>,
  );
}

export const Stack: typeof Native.Stack = createNavigatorFactory(StackView)();
export const Tabs: typeof Native.Tabs = createNavigatorFactory(TabsView)();
