/** `defaultDilutionPct` is the water that the method adds, as a percentage of the undiluted volume. */
export const DRINK_METHODS = {
  shake: { label: 'Shaken', defaultDilutionPct: 25 },
  stir: { label: 'Stirred', defaultDilutionPct: 20 },
  build: { label: 'Built', defaultDilutionPct: 10 },
  blend: { label: 'Blended', defaultDilutionPct: 25 },
}
