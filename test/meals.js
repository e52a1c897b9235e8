/** Adds a dish to the dinner of `date`, and resolves to that dinner. `content` is as for MealStore.addDish. */
export async function planDinner({ mealStore }, date, content) {
  await mealStore.addDish({ date, kind: 'dinner' }, content)
  return loadDinner({ mealStore }, date)
}

export async function loadDinner({ mealStore }, date) {
  const meals = await mealStore.listMeals(date, date)
  return meals.find(meal => meal.kind === 'dinner')
}

/** Creates the guest `name` with one rule, and invites them to the dinner of `date`. */
export async function inviteGuest({ mealStore, ruleStore }, date, { name, kind = 'allergy', subject }) {
  await ruleStore.saveConfirmedRules([{ kind, subject, member: name, role: 'guest' }])
  const guest = ruleStore.guests.find(candidate => candidate.name === name)
  await mealStore.updateMeal({ date, kind: 'dinner' }, { guestIds: [guest.id] })
}
