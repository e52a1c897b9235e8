/** Converts `degrees` between the scales "F" and "C", without rounding. */
export function convertTemperature(degrees, sourceScale, targetScale) {
  if (sourceScale === targetScale) return degrees
  return targetScale === 'F' ? (degrees * 9) / 5 + 32 : ((degrees - 32) * 5) / 9
}

/** Returns the temperature scale of the unit system `system`. */
export function getTemperatureScale(system) {
  return system === 'metric' ? 'C' : 'F'
}

/** Rounds an oven temperature to 5° and any other to 1°. */
export function roundTemperature(degrees, isOven) {
  const step = isOven ? 5 : 1
  return Math.round(degrees / step) * step
}
