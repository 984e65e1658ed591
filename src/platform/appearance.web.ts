import type { Settings } from '@/domain/records/schemas';

export function applyAppearance(theme: Settings['theme'], background: string): void {
  document.documentElement.dataset.theme = theme;
  document.body.style.backgroundColor = background;
  try {
    // The page reads this before its first paint, long before the database is open.
    localStorage.setItem('theme', theme);
  } catch {
    // With storage full or off, only that first paint follows the system instead.
  }
}
