export async function markChangesApplied() {}
