// Browser replacements for the services in app/services whose Expo modules need a phone.
export * as calendar from './calendar'
export * as documents from './documents'
export * as notifications from './notifications'
export * as photoFiles from './photoFiles'
export * as printing from './printing'
export * as shareIntake from './shareIntake'
export * as sharing from './sharing'
export * as tokenStorage from './tokenStorage'
