import type { FloorDesk } from '../types/floor-desk';
import { findNearest } from './pin-geometry';

export interface DeskSuggestion {
  desk: FloorDesk;
  reason:
    'nearColleague' | 'favorite' | 'mostBooked' | 'nearMostBooked' | 'nearFavorite' | 'available';
}

interface SuggestionCriteria {
  desks: FloorDesk[];
  /** The free desks that pass the filters. */
  candidates: FloorDesk[];
  aspectRatio: number;
  favoriteDeskIds: string[];
  mostBookedDeskId?: string;
  colleagueDeskId?: string;
}

export function suggestDesk(criteria: SuggestionCriteria): DeskSuggestion | undefined {
  const { desks, candidates, aspectRatio } = criteria;
  const isFavorite = ({ id }: FloorDesk): boolean => criteria.favoriteDeskIds.includes(id);
  const isMostBooked = ({ id }: FloorDesk): boolean => id === criteria.mostBookedDeskId;

  function findNear(isTarget: (desk: FloorDesk) => boolean): FloorDesk | undefined {
    const target = desks.find(isTarget);
    return target && findNearest(candidates, target, { width: aspectRatio, height: 1 });
  }

  const optionsByPriority: Partial<DeskSuggestion>[] = [
    { reason: 'nearColleague', desk: findNear(({ id }) => id === criteria.colleagueDeskId) },
    { reason: 'favorite', desk: candidates.find(isFavorite) },
    { reason: 'mostBooked', desk: candidates.find(isMostBooked) },
    { reason: 'nearMostBooked', desk: findNear(isMostBooked) },
    { reason: 'nearFavorite', desk: findNear(isFavorite) },
    { reason: 'available', desk: candidates[0] },
  ];
  return optionsByPriority.find((option): option is DeskSuggestion => option.desk !== undefined);
}
