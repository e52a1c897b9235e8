import { z } from 'zod'

import { MAX_LINE_COUNT, MAX_LINE_LENGTH, MAX_SERVINGS, MIN_SERVINGS } from '../../../recipe/limits'
import { EFFORTS, REGISTERS } from '../../../recipe/styles'

export const idSchema = z.string().min(1)
export const instantSchema = z.iso.datetime()
export const servingsSchema = z.int().min(MIN_SERVINGS).max(MAX_SERVINGS)
export const textsSchema = z.array(z.string())
export const lineSchema = z.string().max(MAX_LINE_LENGTH)
export const linesSchema = z.array(lineSchema).max(MAX_LINE_COUNT)
export const styleFields = { register: z.enum(REGISTERS).nullable(), effort: z.enum(EFFORTS).nullable() }

/** A photo id becomes a file name on the phone, so it must not hold a path. */
export const photoIdSchema = z.string().regex(/^[\w-]{1,64}$/)
