export function useShareIntake() {}
