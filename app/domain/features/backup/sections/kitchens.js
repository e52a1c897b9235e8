import { z } from 'zod'

import { idSchema, servingsSchema } from './fields'

// Within the server's limits for `context.equipment`.
const equipmentSchema = z.array(z.string().max(200)).max(100)

const kitchenSchema = z.object({ id: idSchema, usualServings: servingsSchema.nullable(), equipment: equipmentSchema })

export const KITCHEN_SECTIONS = { kitchens: { schema: kitchenSchema } }
