/** By violation severity. */
export const WARNING_TITLES = { contains: 'Breaks a household rule', check_label: 'Check the label' }

export const LABEL_REMINDER = 'Always check product labels for allergens yourself.'
