import { REGISTERS } from '../../../recipe/styles'

export const RESTAURANT_REGISTERS = ['bistro', 'chefs_table']

export function listOtherRegisters(...excludedRegisters) {
  return REGISTERS.filter(register => !excludedRegisters.includes(register))
}

export const CASUAL_REGISTERS = listOtherRegisters(...RESTAURANT_REGISTERS)
