const SLATE_ROUTE = 'day/[id]';

interface SwipeBackOptions {
  gestureEnabled: boolean;
  fullScreenGestureEnabled: boolean;
}

/**
 * From iOS 26 a slide that starts anywhere goes back, and cancels the touch. On the slate that would lose a take, so
 * it has no swipe back at all. Other screens have it from the edge.
 */
export function swipeBackOptions(routeName: string): SwipeBackOptions {
  return { gestureEnabled: routeName !== SLATE_ROUTE, fullScreenGestureEnabled: false };
}
