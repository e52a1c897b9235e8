export { findTextViolations as findCookedTextViolations } from './findTextViolations'
