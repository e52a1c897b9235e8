import { customType, index, integer, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core'

const bytea = customType({ dataType: () => 'bytea' })
const timestamptz = name => timestamp(name, { withTimezone: true })

export const planEnum = pgEnum('plan', ['free', 'premium'])

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  plan: planEnum('plan').notNull().default('free'),
  planExpiresAt: timestamptz('plan_expires_at'),
  createdAt: timestamptz('created_at').notNull().defaultNow(),
})

const createAccountIdColumn = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' })

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text('email_hash').notNull(),
    // Of the network that requested the code.
    networkHash: text('network_hash').notNull().default(''),
    codeHash: text('code_hash').notNull(),
    failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
    otherNetworkAttemptCount: integer('other_network_attempt_count').notNull().default(0),
    expiresAt: timestamptz('expires_at').notNull(),
  },
  table => [primaryKey({ columns: [table.emailHash, table.networkHash] })],
)

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: createAccountIdColumn(),
    expiresAt: timestamptz('expires_at').notNull(),
  },
  table => [index().on(table.accountId), index().on(table.expiresAt)],
)

export const photos = pgTable(
  'photos',
  {
    // The app chooses it, so it is unique only within an account.
    id: uuid('id').notNull().defaultRandom(),
    accountId: createAccountIdColumn(),
    content: bytea('content').notNull(),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.accountId, table.id] })],
)

// rate-limiter-flexible dictates these property names.
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: timestamptz('expires_at'),
})
