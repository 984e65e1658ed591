import { router, useLocalSearchParams, type Href } from 'expo-router';

import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

import { noteViewChange } from './stray-taps';

// An imported id can be any text, and the router decodes percent signs more than once.
function toSegment(id: string): string {
  return id.replace(/[^A-Za-z\d-]/g, (char) => `_${char.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function useRouteId(): string {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return id.replace(/_([\da-f]{4})/g, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));
}

export function projectRoute(projectId: string): Href {
  return `/project/${toSegment(projectId)}`;
}

export function dayRoute(dayId: string): Href {
  return `/day/${toSegment(dayId)}`;
}

export function checkCardRoute(dayId: string): Href {
  return `/check-card/${toSegment(dayId)}`;
}

/** `id` is of the project, or of the day whose slate Find opens from. */
export function openFind(from: 'project' | 'day', id: string): void {
  noteViewChange();
  router.navigate(`/find/${from}/${toSegment(id)}`);
}

/** Props for a row that opens a day. Its takes load while the finger is still down. */
export function slateLink(dayId: string): { onPressIn: () => void; onPress: () => void } {
  // The slate asks again, and shows a failure.
  const load = (): void =>
    void logbook()
      .loadDays([dayId])
      .catch(() => {});
  return {
    onPressIn: load,
    onPress: () => {
      load();
      noteViewChange();
      router.navigate(dayRoute(dayId));
    },
  };
}

/** `parent` is where to go when a link opened this screen with nothing behind it. */
export function goBack(parent: Href = '/'): void {
  flushTyping();
  // The router moves a moment later, and a second touch could come first.
  noteViewChange();
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
