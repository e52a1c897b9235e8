import { formatDuration } from '../../parsing/durations/durations'
import { EFFORT_LABELS, REGISTER_LABELS } from '../../recipe/styles'
import { COURSES } from '../tags/courses'

/**
 * @typedef {object} LibraryFilter
 * @property {string} query
 * @property {string | null} register
 * @property {string | null} effort
 * @property {boolean} isFavorite
 * @property {number | null} maxMinutes A recipe without a time does not pass it.
 * @property {string | null} course A key of COURSES.
 * @property {string | null} collectionId
 * @property {string | null} tag
 * @property {boolean} hidesViolations
 */

/** @type {LibraryFilter} */
export const EMPTY_FILTER = {
  query: '',
  register: null,
  effort: null,
  isFavorite: false,
  maxMinutes: null,
  course: null,
  collectionId: null,
  tag: null,
  hidesViolations: false,
}

export const TIME_LIMITS_MINUTES = [15, 30, 45, 60, 120]

export const DEFAULT_SORT = 'newest'

export const SORT_LABELS = {
  newest: 'Newest',
  title: 'Title',
  time: 'Time',
  rating: 'Rating',
  mostCooked: 'Most cooked',
  notCookedLately: 'Not cooked lately',
}

export function formatTimeLimit(minutes) {
  return `${formatDuration(minutes)} or less`
}

/** Names what is chosen in `filter`, apart from the query. */
export function listFilterLabels(filter, collections) {
  return [
    filter.isFavorite && 'Favorites',
    filter.maxMinutes && formatTimeLimit(filter.maxMinutes),
    COURSES[filter.course]?.label,
    collections.find(({ id }) => id === filter.collectionId)?.name,
    REGISTER_LABELS[filter.register],
    EFFORT_LABELS[filter.effort],
    filter.hidesViolations && 'No rule breakers',
  ].filter(Boolean)
}
