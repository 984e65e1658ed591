import type { Scope } from '@/commands/export';
import type { Day } from '@/domain/records/schemas';
import { counted, dayDetail, dayName } from '@/domain/records/wording';
import { cardTitle, type UsedCard } from '@/domain/reports/cards-used';

export interface ScopeOption {
  key: string;
  scope: Scope;
  /** Worked out only for the rows in view, since dates are slow to write. */
  words(): { title: string; detail: string };
}

function dayOption(day: Day): ScopeOption {
  return {
    key: `day ${day.id}`,
    scope: { dayId: day.id },
    words: () => ({ title: dayName(day), detail: dayDetail(day) }),
  };
}

function cardOption(card: UsedCard, within: ScopeOption): ScopeOption {
  return {
    key: `card ${card.key}`,
    scope: { ...within.scope, card: card.key },
    words: () => ({
      title: cardTitle(card),
      detail: `${within.words().title}, ${counted(card.clips.length, 'clip')}`,
    }),
  };
}

/** The day that the panel opened with, the whole project, then the latest days. `cards` go under the days chosen. */
export function scopeOptions(
  days: readonly Day[],
  openedWith: string | undefined,
  chosen: Scope,
  cards: readonly UsedCard[],
): ScopeOption[] {
  const options: ScopeOption[] = [
    ...days.filter(({ id }) => id === openedWith).map(dayOption),
    {
      key: 'project',
      scope: {},
      words: () => ({ title: 'Whole project', detail: counted(days.length, 'day') }),
    },
    ...days
      .filter(({ id }) => id !== openedWith)
      .reverse()
      .map(dayOption),
  ];
  return options.flatMap((option) =>
    option.scope.dayId === chosen.dayId ? [option, ...cards.map((card) => cardOption(card, option))] : option,
  );
}
