/** Passes the audit. Its 2 h part is written before its 72 h part. */
export const RAMEN = {
  title: 'Ramen',
  kind: 'food',
  servings: 4,
  parts: [
    { name: 'Noodles', leadTimeMinutes: 2 * 60, ingredients: ['1 lb noodles'], steps: ['Boil the noodles.', 'Drain.'] },
    { name: 'Pork', leadTimeMinutes: 72 * 60, ingredients: ['2 lb pork belly'], steps: ['Cure the pork belly.'] },
  ],
}
