import { z } from 'zod'

import { foldText } from '../../../text/foldText'
import { idSchema, instantSchema, lineSchema } from './fields'

const preferenceFields = {
  id: idSchema,
  subject: lineSchema.min(1),
  active: z.boolean(),
  createdAt: instantSchema,
}

const ruleSchema = z.object({
  ...preferenceFields,
  kind: z.enum(['allergy', 'diet']),
  confidence: z.literal(1),
  source: z.literal('stated'),
  member: lineSchema.nullable(),
  endsOn: z.iso.date().nullable(),
})

const tasteSchema = z.object({
  ...preferenceFields,
  kind: z.enum(['like', 'dislike']),
  confidence: z.number().min(0).max(1),
  source: z.enum(['learned', 'stated']),
})

export const PREFERENCE_SECTIONS = {
  rules: { schema: ruleSchema },
  tastes: { schema: tasteSchema, getMergeKey: taste => foldText(taste.subject) },
}
