import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';

export type ShootScreenName = 'ShootDetail' | 'Pack' | 'Gate' | 'OnSite' | 'Wrap' | 'WrapResult';

type Dispatcher = { dispatch(action: (state: NavigationState) => NavigationAction): void };

/** Opens a stage of a shoot so that Back leads to that shoot's detail, not to an earlier stage. */
export function openShootScreen(navigation: Dispatcher, name: ShootScreenName, shootId: string): void {
  navigation.dispatch((state) => {
    const params = { shootId };
    const openDetail = state.routes.find(
      (route) => route.name === 'ShootDetail' && (route.params as typeof params).shootId === shootId,
    );
    const routes = [
      ...state.routes.slice(0, 1),
      openDetail ?? { name: 'ShootDetail', params },
      ...(name === 'ShootDetail' ? [] : [{ name, params }]),
    ];
    return CommonActions.reset({ index: routes.length - 1, routes } as NavigationState);
  });
}
