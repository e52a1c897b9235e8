import { z } from 'zod'

import { foldText } from '../../../text/foldText'
import { idSchema, instantSchema, lineSchema } from './fields'

const preferenceFields = {
  id: idSchema,
  subject: lineSchema.min(1),
  active: z.boolean(),
  createdAt: instantSchema,
}

const personSchema = z.object({
  id: idSchema,
  name: lineSchema,
  role: z.enum(['member', 'guest']),
  createdAt: instantSchema,
})

const ruleSchema = z.object({
  ...preferenceFields,
  kind: z.enum(['allergy', 'diet']),
  confidence: z.literal(1),
  source: z.literal('stated'),
  personId: idSchema.nullable().default(null),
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
  // The role is part of the key, so that a member's rule is never restored to a guest of the same name.
  people: { schema: personSchema, getMergeKey: person => `${person.role}:${foldText(person.name)}` },
  rules: { schema: ruleSchema, references: { personId: 'people' } },
  tastes: { schema: tasteSchema, getMergeKey: taste => foldText(taste.subject) },
}
