import { createContext, use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { PAGE_MARGIN, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from './theme';

/** Present under the tab bar. `switchers` is drawn above each tab's title. */
export const TabFrame = createContext<{ switchers: ReactNode } | null>(null);

/** The dock holds the bars that outlive a screen, such as the mini-player. It rests on the screen's floor. */
export const useDock = create(() => ({ height: 0, floor: 0 }));

export function useTabBarOffset(): number {
  return Math.max(TAB_BAR_MARGIN, useSafeAreaInsets().bottom);
}

/** The height of what is fixed to the bottom of this screen: the tab bar, or else the home bar. */
export function useFloor(): number {
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  const { bottom } = useSafeAreaInsets();
  return use(TabFrame) ? tabBarTop : bottom;
}

/** The padding with which a screen's own list ends clear of the tab bar and the dock. */
export function useBottomRoom(): number {
  return useFloor() + useDock((dock) => dock.height) + PAGE_MARGIN;
}
